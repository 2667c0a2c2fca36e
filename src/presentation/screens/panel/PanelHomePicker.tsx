import { SECOND_MS, VISITOR_PICTURE_DAYS, type CallTarget, type Directory } from '@menkou/contract';
import { ScrollView } from 'react-native';
import { joinDetails } from '../../../i18n/formatter';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { Padded } from '../../components/Padded';
import { ResourceView } from '../../components/ResourceView';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormatter, useSession, useStores } from '../../providers/contexts';
import { PanelKey, type PanelKeyProps } from './PanelKey';
import { useExpiringState } from './useExpiringState';

const SELECTION_TIMEOUT_MS = 30 * SECOND_MS;

interface Step {
  title: string;
  keys: PanelKeyProps[];
  columnCount: number;
  onBack?(): void;
}

interface HomeStepsProps {
  directory: Directory;
  onRing(target: CallTarget): void;
}

function HomeSteps({ directory: { buildings, homes }, onRing }: HomeStepsProps) {
  const { t, formatBuilding, formatFloor, formatHome } = useFormatter();
  const isWide = useIsWide();
  const [selection, setSelection] = useExpiringState<{ building: string; floor?: number }>(
    SELECTION_TIMEOUT_MS,
  );
  const building = buildings.length === 1 ? buildings[0]?.name : selection?.building;
  const buildingHomes = homes.filter(home => home.building === building);

  function getStep(): Step {
    if (building === undefined) {
      const keys = buildings.map(({ name, streetNumber }) => ({
        label: formatBuilding(name) || t('panel.mainBuilding'),
        caption: streetNumber,
        onPress: () => setSelection({ building: name }),
      }));
      return { title: t('panel.chooseBuilding'), keys, columnCount: 2 };
    }
    if (selection?.floor === undefined) {
      const floors = [...new Set(buildingHomes.map(home => home.floor))];
      const keys = floors.map(floor => ({
        label: formatFloor(floor),
        onPress: () => setSelection({ building, floor }),
      }));
      return {
        title: t('panel.chooseFloor'),
        keys,
        columnCount: 3,
        onBack: buildings.length > 1 ? () => setSelection(null) : undefined,
      };
    }
    const keys = buildingHomes
      .filter(home => home.floor === selection.floor)
      .map(home => ({
        label: formatHome({ ...home, building: '' }),
        onPress: () => onRing({ kind: 'home', householdId: home.id }),
      }));
    return {
      title: t('panel.chooseUnit'),
      keys,
      columnCount: 2,
      onBack: () => setSelection({ building }),
    };
  }

  const { title, keys, columnCount, onBack } = getStep();
  return (
    <Padded>
      <Row>
        <Column fills>
          <Text variant="headline" role="heading" aria-level={2}>
            {joinDetails(building && formatBuilding(building), title)}
          </Text>
        </Column>
        {onBack && (
          <Button variant="tinted" icon="arrow-back" label={t('common.back')} onPress={onBack} />
        )}
      </Row>
      <Grid columnCount={isWide ? columnCount * 2 : columnCount}>
        {keys.map(key => (
          <PanelKey key={key.label} {...key} />
        ))}
      </Grid>
    </Padded>
  );
}

export function PanelHomePicker() {
  const { t } = useFormatter();
  const { call } = useSession();
  const { runAction } = useAction();
  const ringTarget = (target: CallTarget) => runAction(() => call.ringFromDoor(target));
  return (
    <>
      <ScrollView>
        <ResourceView resource={useStores().intercom.directory({})}>
          {directory => <HomeSteps directory={directory} onRing={ringTarget} />}
        </ResourceView>
      </ScrollView>
      <Padded>
        <PanelKey
          tone="brand"
          icon="support-agent"
          label={t('panel.callGuard')}
          onPress={() => ringTarget({ kind: 'guard' })}
        />
        {useIdentity().station?.hasVideo && (
          <Text tone="quiet" isCentered>
            {t('panel.pictureNotice', { days: VISITOR_PICTURE_DAYS })}
          </Text>
        )}
      </Padded>
    </>
  );
}
