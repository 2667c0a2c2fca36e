import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  const { t } = useFormatter();
  const navigation = useScreenNavigation();
  return (
    <Screen title={t('home.title')} customHeader={<HomeHeader />}>
      <Section title={t('home.services')}>
        <Grid columnCount={4}>
          <Tile
            icon="phone-in-talk"
            tone="brand"
            label={t('calls.title')}
            onPress={() => navigation.navigate('IntercomTab')}
          />
          <Tile
            icon="sensor-door"
            tone="good"
            label={t('doors.title')}
            onPress={() => navigation.navigate('DoorEvents')}
          />
        </Grid>
      </Section>
    </Screen>
  );
}
