import { adScreenSchema, getLastDayOfMonth, nearbyEndpoints } from '@menkou/contract';
import { DestructiveButton } from '../../components/DestructiveButton';
import { AttachmentField } from '../../components/form/AttachmentField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CustomField } from '../../components/form/CustomField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { useAttachments } from '../../hooks/useAttachments';
import { useResource } from '../../hooks/useResource';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

// The image has no id until it is uploaded on submit. The server reports a missing one.
const formSchema = nearbyEndpoints.createAd.input.partial({ imageId: true });

export function AdFormScreen({ ad }: ScreenProps<'AdForm'>) {
  const { t, getThisMonth } = useFormatter();
  const { nearby } = useStores();
  const attachments = useAttachments(1, ad && { id: ad.imageId, kind: 'photo' });
  const merchants = useResource(nearby.merchants({})).data?.items ?? [];
  const form = useServerForm({
    schema: formSchema,
    defaultValues: ad ?? {
      merchantId: null,
      screen: 'home',
      activeUntil: getLastDayOfMonth(getThisMonth()),
    },
    async submit(values, options) {
      const [imageId = ''] = await attachments.uploadAll();
      return ad
        ? nearby.updateAd({ ...values, imageId, id: ad.id })
        : nearby.createAd({ ...values, imageId }, options);
    },
  });
  const { control } = form;
  const deleteButton = ad && (
    <DestructiveButton
      label={t('nearby.deleteAd')}
      action={() => nearby.deleteAd({ id: ad.id })}
      closesScreen
    />
  );
  return (
    <FormScreen
      title={t(ad ? 'nearby.ad' : 'nearby.addAd')}
      form={form}
      attachments={attachments}
      footer={deleteButton}
    >
      <ChoiceField
        control={control}
        name="merchantId"
        label={t('nearby.merchant')}
        hint={t('nearby.adMerchantHint')}
        choices={[
          { value: null, label: t('nearby.noMerchant') },
          ...merchants.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <ChoiceField
        control={control}
        name="screen"
        label={t('nearby.shownOn')}
        choices={adScreenSchema.options.map(value => ({ value, label: t(`${value}.title`) }))}
      />
      <DateTimeField control={control} name="activeUntil" mode="date" label={t('nearby.lastDay')} />
      <CustomField
        control={control}
        name="imageId"
        label={t('attachments.photo')}
        hint={t('nearby.imageHint')}
      >
        {() => <AttachmentField attachments={attachments} />}
      </CustomField>
    </FormScreen>
  );
}
