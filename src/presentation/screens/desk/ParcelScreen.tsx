import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailScreen } from '../../components/DetailScreen';
import { Field } from '../../components/form/Field';
import { HomePicker } from '../../components/HomePicker';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { ParcelDetails } from './ParcelDetails';

export function ParcelScreen({ id }: ScreenProps<'Parcel'>) {
  const { t } = useFormatter();
  const { desk } = useStores();
  const [householdId, setHouseholdId] = useState<string | null>(null);
  return (
    <DetailScreen title={t('desk.kind_parcel')} resource={desk.parcel({ id })}>
      {parcel => (
        <>
          <ParcelDetails parcel={parcel} />
          {parcel.status === 'waiting' && (
            <Card>
              <Field label={t('desk.correctHome')} hint={t('desk.correctHomeHint')}>
                <HomePicker householdId={householdId} onChange={setHouseholdId} />
              </Field>
              {householdId && (
                <ActionButton
                  variant="solid"
                  label={t('common.save')}
                  successText={t('common.saved')}
                  action={options => desk.correctParcelHome({ id, householdId }, options)}
                  onSuccess={() => setHouseholdId(null)}
                />
              )}
              <DestructiveButton
                label={t('desk.deleteParcel')}
                message={t('desk.correctHomeHint')}
                action={() => desk.deleteParcel({ id })}
                closesScreen
              />
            </Card>
          )}
        </>
      )}
    </DetailScreen>
  );
}
