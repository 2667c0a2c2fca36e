import { ballotChoiceSchema, type Vote } from '@menkou/contract';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useFormatter, useStores } from '../../providers/contexts';

const CHOICE_STYLES = {
  approve: { icon: 'thumb-up', tone: 'good' },
  oppose: { icon: 'thumb-down', tone: 'danger' },
} as const;

interface BallotCardProps {
  vote: Vote;
}

export function BallotCard({
  vote: { id, choice: currentChoice, isVoter, voterName, status },
}: BallotCardProps) {
  const { t } = useFormatter();
  const { votes } = useStores();
  const { runAction, isPending } = useAction();
  const offlineReason = useOfflineReason();
  const notVoterReason = voterName ? t('votes.voterIs', { name: voterName }) : t('errors.noVoter');
  const disabledReason = isVoter ? offlineReason : notVoterReason;
  return (
    <Card>
      <Text variant="heading" isCentered>
        {t('votes.currentChoice', { choice: t(`votes.${currentChoice ?? 'noBallot'}`) })}
      </Text>
      {status === 'open' && (
        <>
          <Row>
            {ballotChoiceSchema.options.map(choice => (
              <Column key={choice} fills>
                <Button
                  {...CHOICE_STYLES[choice]}
                  variant={choice === currentChoice ? 'solid' : 'tinted'}
                  label={t(`votes.${choice}`)}
                  isDisabled={isPending || disabledReason !== null}
                  onPress={() => runAction(() => votes.castBallot({ id, choice }))}
                />
              </Column>
            ))}
          </Row>
          <Text tone="quiet" isCentered>
            {disabledReason ?? t('votes.changeHint')}
          </Text>
        </>
      )}
    </Card>
  );
}
