import { joinDetails } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useFormatter, useStores } from '../../providers/contexts';

/** The other homes or roles of the same number. The device rings only for the current one. */
export function OtherHomes() {
  const { t, formatHome } = useFormatter();
  const { account } = useStores();
  const { otherMemberships } = useIdentity();
  const offlineReason = useOfflineReason();
  const { runAction } = useAction();
  if (otherMemberships.length === 0) {
    return null;
  }
  return (
    <Section title={t('account.switchHome')}>
      <RowGroup>
        {otherMemberships.map(({ id, home, role }) => (
          <ListRow
            key={id}
            icon="home-work"
            endIcon="swap-horiz"
            title={joinDetails(home && formatHome(home), t(`common.role_${role}`))}
            isDisabled={offlineReason !== null}
            onPress={() => runAction(() => account.switchMembership({ memberId: id }))}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="quiet">
        {offlineReason ?? t('account.switchHomeHint')}
      </Text>
    </Section>
  );
}
