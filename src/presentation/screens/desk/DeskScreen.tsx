import { MINUTE_MS, toLocalDay } from '@menkou/contract';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { ChoicePills } from '../../components/ChoicePills';
import { FilterBar } from '../../components/FilterBar';
import { Hideable } from '../../components/Hideable';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useIdentity, useIsAdmin } from '../../hooks/useIdentity';
import { useIsWide } from '../../hooks/useIsWide';
import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import { useNow } from '../../hooks/useNow';
import { useUnreadTotal } from '../../hooks/useUnreadTotal';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';
import { StationRows } from '../doors/StationRows';
import { RingWarning } from '../home/RingWarning';
import { CallDirectory } from '../intercom/CallDirectory';
import { RecentCalls } from '../intercom/RecentCalls';
import { ParcelForm } from './ParcelForm';
import { VisitorForm } from './VisitorForm';
import { VisitorList } from './VisitorList';
import { WaitingParcels } from './WaitingParcels';

function EntryPane() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const [formName, setFormName] = useState('parcels');
  const choices = (['parcels', 'visitors'] as const).map(value => ({
    value,
    label: t(`desk.${value}`),
  }));
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Padded>
        {!useIsAdmin() && (
          <>
            <RingWarning />
            <StationRows />
          </>
        )}
        <Card>
          <ChoicePills
            role="tab"
            choices={choices}
            selectedValues={[formName]}
            onPress={setFormName}
          />
          <Hideable isHidden={formName !== 'parcels'}>
            <ParcelForm />
          </Hideable>
          <Hideable isHidden={formName !== 'visitors'}>
            <VisitorForm />
          </Hideable>
        </Card>
        <RowGroup>
          <ListRow
            icon="forward-to-inbox"
            title={t('inbox.write')}
            onPress={() => navigate('MessageForm')}
          />
          <ListRow icon="campaign" title={t('notices.title')} onPress={() => navigate('Notices')} />
        </RowGroup>
      </Padded>
    </ScrollView>
  );
}

/** On a tablet the entry forms stay beside the lists. On a phone they are the first tab. */
export function DeskScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const isWide = useIsWide();
  const today = toLocalDay(useNow(MINUTE_MS), useIdentity().community.timezone);
  const [selectedTab, setSelectedTab] = useState('entry');
  const tab = isWide && selectedTab === 'entry' ? 'parcels' : selectedTab;
  useKeepScreenOn();

  const choices = [
    ...(isWide ? [] : [{ value: 'entry', label: t('desk.newEntry') }]),
    { value: 'parcels', label: t('desk.waitingParcels') },
    { value: 'visitors', label: t('desk.todaysVisitors') },
    { value: 'directory', label: t('calls.directory') },
    { value: 'calls', label: t('desk.calls') },
  ];
  const tabBar = <FilterBar choices={choices} value={tab} onChange={setSelectedTab} />;
  return (
    <Screen
      title={t('desk.title')}
      layout="full"
      action={
        <IconButton
          icon="notifications"
          label={t('inbox.title')}
          count={useUnreadTotal()}
          onPress={() => navigate('Inbox')}
        />
      }
    >
      {!isWide && tabBar}
      <Row fills gap="none" align="stretch">
        <Hideable fills isHidden={!isWide && tab !== 'entry'}>
          <EntryPane />
        </Hideable>
        {tab !== 'entry' && (
          <Column fills gap="none">
            {isWide && tabBar}
            {tab === 'parcels' && <WaitingParcels />}
            {tab === 'visitors' && <VisitorList filter={{ day: today }} />}
            {tab === 'directory' && <CallDirectory />}
            {tab === 'calls' && <RecentCalls />}
          </Column>
        )}
      </Row>
    </Screen>
  );
}
