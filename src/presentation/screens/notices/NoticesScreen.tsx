import type { NoticeKind } from '@menkou/contract';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import type { Choice } from '../../components/ChoicePills';
import { FilterBar } from '../../components/FilterBar';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useIsAdmin } from '../../hooks/useIdentity';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { NOTICE_STYLES, NoticeRow } from './NoticeRow';
import { NoticeScreen } from './NoticeScreen';

function useKindChoice(kind: NoticeKind): Choice<NoticeKind> {
  const { t } = useFormatter();
  const { data } = useResource(useStores().notices.list({ kind }));
  return {
    value: kind,
    label: t(`notices.kind_${kind}`),
    count: data?.items.filter(notice => !notice.read).length,
  };
}

export function NoticesScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { notices } = useStores();
  const [kind, setKind] = useState<NoticeKind>('announcement');
  const choices = [useKindChoice('announcement'), useKindChoice('news'), useKindChoice('report')];
  const addButton = useIsAdmin() && (
    <AddButton label={t('notices.write')} onPress={() => navigate('NoticeForm', { kind })} />
  );
  return (
    <ListDetailLayout detailScreen="Notice" renderDetail={id => <NoticeScreen id={id} />}>
      {getRowLink => (
        <Screen title={t('notices.title')} layout="list" action={addButton}>
          <FilterBar choices={choices} value={kind} onChange={setKind} />
          <ResourceList
            resource={notices.list({ kind })}
            renderRow={notice => <NoticeRow notice={notice} {...getRowLink(notice.id)} />}
            empty={{
              icon: NOTICE_STYLES[kind].icon,
              title: t('notices.empty'),
              hint: t('notices.emptyHint'),
            }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
