import { deskEndpoints, type Parcel } from '@menkou/contract';
import { Banner } from '../../components/Banner';
import { ChoicePills } from '../../components/ChoicePills';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';
import { getParcelRowProps } from './parcelStyles';

interface HandoverSheetProps {
  parcels: Parcel[];
  onClose(): void;
  onDone(): void;
}

export function HandoverSheet({ parcels, onClose, onDone }: HandoverSheetProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { desk, inbox } = useStores();
  const form = useServerForm({
    schema: deskEndpoints.handOverParcels.input,
    defaultValues: { parcelIds: parcels.map(parcel => parcel.id), collectedBy: '' },
    submit: desk.handOverParcels,
    onSuccess: onDone,
  });
  const householdIds = [...new Set(parcels.map(parcel => parcel.home.id))];
  const collectedBy = form.watch('collectedBy');
  return (
    <Sheet title={t('desk.handOver', { count: parcels.length })} onClose={onClose}>
      <RowGroup>
        {parcels.map(parcel => (
          <ListRow key={parcel.id} {...getParcelRowProps(formatter, parcel)} />
        ))}
      </RowGroup>
      {householdIds.length > 1 && <Banner tone="warning" text={t('desk.severalHomes')} />}
      <TextField control={form.control} name="collectedBy" label={t('desk.collectedBy')} />
      {householdIds.map(id => (
        <ResourceView key={id} resource={inbox.recipients({ id })}>
          {({ items }) => (
            <ChoicePills
              role="radio"
              label={t('desk.collectedBy')}
              choices={items.map(({ displayName }) => ({ value: displayName, label: displayName }))}
              selectedValues={[collectedBy]}
              onPress={name => form.setValue('collectedBy', name, { shouldValidate: true })}
            />
          )}
        </ResourceView>
      ))}
      <SubmitButton
        form={form}
        label={t('desk.confirmHandOver')}
        disabledReason={useOfflineReason()}
      />
    </Sheet>
  );
}
