import { DetailHeader } from '../../components/DetailHeader';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter } from '../../providers/contexts';
import { GasForm } from './GasForm';

export function GasEntryScreen({ period, home }: ScreenProps<'GasEntry'>) {
  const { t, formatHome, formatMonth } = useFormatter();
  const { goBack } = useScreenNavigation();
  return (
    <Screen title={t('gas.title')}>
      <DetailHeader icon="gas-meter" title={formatHome(home)} subtitle={formatMonth(period)} />
      <GasForm
        period={period}
        reading={home.reading}
        householdId={home.id}
        onSaved={() => goBack()}
      />
    </Screen>
  );
}
