import type { Parcel } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { DetailHeader } from '../../components/DetailHeader';
import { Figure } from '../../components/Figure';
import { InfoRow } from '../../components/InfoRow';
import { PhotoButton } from '../../components/PhotoButton';
import { RowGroup } from '../../components/RowGroup';
import { useFormatter } from '../../providers/contexts';
import { getParcelPill, PARCEL_STYLES } from './parcelStyles';

interface ParcelDetailsProps {
  parcel: Parcel;
  codeHint?: string;
}

export function ParcelDetails({ parcel, codeHint }: ParcelDetailsProps) {
  const formatter = useFormatter();
  const { t, formatHome, formatInstant } = formatter;
  const rows = [
    { label: t('desk.arrived'), value: formatInstant(parcel.loggedAt) },
    {
      label: t('desk.collectedAt'),
      value: parcel.collectedAt && formatInstant(parcel.collectedAt),
    },
    ...(['collectedBy', 'handedOverBy', 'recipient', 'carrier', 'trackingNumber'] as const).map(
      field => ({ label: t(`desk.${field}`), value: parcel[field] }),
    ),
  ];
  return (
    <>
      <DetailHeader
        {...PARCEL_STYLES[parcel.kind]}
        title={t(`desk.kind_${parcel.kind}`)}
        subtitle={joinDetails(
          formatHome(parcel.home),
          t('desk.shelf', { number: parcel.shelfNumber }),
        )}
        pill={getParcelPill(formatter, parcel)}
      >
        {parcel.status === 'waiting' && (
          <Figure label={t('desk.pickupCode')} value={parcel.pickupCode} hint={codeHint} />
        )}
      </DetailHeader>
      <RowGroup>
        {rows.map(
          ({ label, value }) => value && <InfoRow key={label} label={label} value={value} />,
        )}
      </RowGroup>
      {parcel.photoId && <PhotoButton id={parcel.photoId} size="large" />}
    </>
  );
}
