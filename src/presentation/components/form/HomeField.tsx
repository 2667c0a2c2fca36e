import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '../../providers/contexts';
import { HomePicker } from '../HomePicker';
import { CustomField } from './CustomField';
import type { BoundFieldProps } from './Field';

export function HomeField<Values extends FieldValues>({
  autoFocus,
  ...field
}: Omit<BoundFieldProps<Values>, 'label'> & { autoFocus?: boolean }) {
  const { t } = useFormatter();
  return (
    <CustomField {...field} label={t('office.home')}>
      {(value, onChange) => (
        <HomePicker autoFocus={autoFocus} householdId={value} onChange={onChange} />
      )}
    </CustomField>
  );
}
