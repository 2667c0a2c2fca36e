import { Screen } from '../../components/Screen';
import { useFormatter } from '../../providers/contexts';
import { OfficeTiles } from './OfficeTiles';

export function OfficeScreen() {
  const { t } = useFormatter();
  return (
    <Screen title={t('office.title')}>
      <OfficeTiles />
    </Screen>
  );
}
