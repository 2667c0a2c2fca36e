import { ListDetailLayout } from '../../components/ListDetailLayout';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { BillList } from './BillList';
import { BillScreen } from './BillScreen';

/** The member's own bills or, for an admin, those of `home`. */
export function BillsScreen({ home }: ScreenProps<'Bills'>) {
  const { t, formatHome } = useFormatter();
  const { bills, treasury } = useStores();
  return (
    <ListDetailLayout detailScreen="Bill" renderDetail={id => <BillScreen id={id} />}>
      {getRowLink => (
        <Screen title={home ? formatHome(home) : t('bills.title')} layout="list">
          <BillList
            resource={home ? treasury.homeBills({ id: home.id }) : bills.ownBills({})}
            getRowLink={getRowLink}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
