import type { DoorStation } from '@menkou/contract';
import type { Formatter } from '../../../i18n/formatter';
import type { PillProps } from '../../components/Pill';

/** What a station's row and its detail header both show. */
export function getStationSummary(
  { t }: Formatter,
  station: Pick<DoorStation, 'label' | 'hasVideo' | 'online'>,
) {
  const pill: PillProps = station.online
    ? { tone: 'good', label: t('doors.online') }
    : { tone: 'danger', label: t('common.offline') };
  return {
    icon: 'doorbell' as const,
    title: station.label,
    subtitle: t(station.hasVideo ? 'stations.withVideo' : 'stations.voiceOnly'),
    pill,
  };
}
