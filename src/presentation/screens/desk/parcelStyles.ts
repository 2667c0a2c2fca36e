import type { Parcel } from '@menkou/contract';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import type { IconName } from '../../components/Icon';
import type { ListRowProps } from '../../components/ListRow';
import type { PillProps } from '../../components/Pill';
import type { Tone } from '../../constants/theme';

export const PARCEL_STYLES: Record<Parcel['kind'], { icon: IconName; tone: Tone }> = {
  parcel: { icon: 'inventory-2', tone: 'warning' },
  registered: { icon: 'markunread-mailbox', tone: 'danger' },
  chilled: { icon: 'ac-unit', tone: 'info' },
};

export function getParcelPill({ t }: Formatter, { status }: Parcel): PillProps {
  return { tone: status === 'waiting' ? 'warning' : 'good', label: t(`desk.status_${status}`) };
}

/** A parcel as a row of a staff list. */
export function getParcelRowProps(
  { t, formatHome, formatInstant }: Formatter,
  parcel: Parcel,
): ListRowProps {
  return {
    ...PARCEL_STYLES[parcel.kind],
    title: joinDetails(formatHome(parcel.home), t('desk.shelf', { number: parcel.shelfNumber })),
    subtitle: joinDetails(
      t(`desk.kind_${parcel.kind}`),
      parcel.recipient,
      parcel.carrier,
      formatInstant(parcel.loggedAt),
    ),
  };
}
