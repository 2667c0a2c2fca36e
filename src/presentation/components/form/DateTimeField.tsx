import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from '../../../domain/views';
import { useFormatter, useViews } from '../../providers/contexts';
import { Button } from '../Button';
import { Column, Row } from '../Stack';
import { CustomField } from './CustomField';
import type { BoundFieldProps } from './Field';

type DateTimeFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Pick<DateTimeInputProps, 'mode'> & { isOptional?: boolean };

export function DateTimeField<Values extends FieldValues>({
  mode,
  isOptional,
  ...field
}: DateTimeFieldProps<Values>) {
  const { t } = useFormatter();
  const { DateTimeInput } = useViews();
  return (
    <CustomField {...field}>
      {(value, onChange) => (
        <Row>
          <Column fills>
            <DateTimeInput
              mode={mode}
              label={field.label}
              value={value ?? ''}
              onChange={onChange}
            />
          </Column>
          {isOptional && value ? (
            <Button variant="plain" label={t('common.clear')} onPress={() => onChange('')} />
          ) : null}
        </Row>
      )}
    </CustomField>
  );
}
