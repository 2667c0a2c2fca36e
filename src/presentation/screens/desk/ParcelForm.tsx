import { deskEndpoints, parcelKindSchema, type Parcel } from '@menkou/contract';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AttachmentField } from '../../components/form/AttachmentField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { HomeField } from '../../components/form/HomeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAttachments } from '../../hooks/useAttachments';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';

/** Resets after each parcel but keeps the carrier, since one courier brings many. */
export function ParcelForm() {
  const { t, formatHome } = useFormatter();
  const { desk } = useStores();
  const attachments = useAttachments(1);
  const [showsDetails, setShowsDetails] = useState(false);
  const [lastParcel, setLastParcel] = useState<Parcel | null>(null);
  const form = useServerForm({
    schema: deskEndpoints.logParcel.input,
    defaultValues: {
      householdId: '',
      kind: 'parcel',
      carrier: '',
      trackingNumber: '',
      recipient: '',
    },
    submit: async (values, options) =>
      desk.logParcel({ ...values, photoId: (await attachments.uploadAll())[0] }, options),
    onSuccess(parcel) {
      setLastParcel(parcel);
      attachments.keepDrafts([]);
      form.reset();
      form.setValue('carrier', parcel.carrier);
    },
  });
  const { control } = form;
  const kinds = parcelKindSchema.options.map(value => ({ value, label: t(`desk.kind_${value}`) }));
  return (
    <>
      {lastParcel && (
        <Banner
          tone="good"
          text={t('desk.logged', {
            home: formatHome(lastParcel.home),
            number: lastParcel.shelfNumber,
          })}
        />
      )}
      <HomeField control={control} name="householdId" autoFocus={lastParcel !== null} />
      <ChoiceField control={control} name="kind" label={t('desk.kind')} choices={kinds} />
      {showsDetails ? (
        <>
          <TextField control={control} name="recipient" label={t('desk.recipient')} />
          <TextField control={control} name="carrier" label={t('desk.carrier')} />
          <TextField
            control={control}
            name="trackingNumber"
            label={t('desk.trackingNumber')}
            autoCapitalize="characters"
          />
          <AttachmentField attachments={attachments} />
        </>
      ) : (
        <Button
          variant="plain"
          icon="expand-more"
          label={t('desk.moreDetails')}
          onPress={() => setShowsDetails(true)}
        />
      )}
      <SubmitButton form={form} label={t('desk.logParcel')} disabledReason={useOfflineReason()} />
    </>
  );
}
