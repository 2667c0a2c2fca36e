import { AddButton } from '../../components/AddButton';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useIsAdmin } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { VoteRow } from './VoteRow';
import { VoteScreen } from './VoteScreen';

export function VotesScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { votes } = useStores();
  const addButton = useIsAdmin() && (
    <AddButton label={t('votes.add')} onPress={() => navigate('VoteForm', {})} />
  );
  return (
    <ListDetailLayout detailScreen="Vote" renderDetail={id => <VoteScreen id={id} />}>
      {getRowLink => (
        <Screen title={t('votes.title')} layout="list" action={addButton}>
          <ResourceList
            resource={votes.list({})}
            renderRow={vote => <VoteRow vote={vote} {...getRowLink(vote.id)} />}
            empty={{ icon: 'how-to-vote', title: t('votes.empty'), hint: t('votes.emptyHint') }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
