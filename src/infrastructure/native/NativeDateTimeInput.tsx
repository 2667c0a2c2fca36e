import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform as OperatingSystem } from 'react-native';
import type { DateTimeInputProps } from '../../domain/views';
import { Button } from '../../presentation/components/Button';
import { PickerButton } from '../../presentation/components/PickerButton';
import { Sheet } from '../../presentation/components/Sheet';
import { darkPalette } from '../../presentation/constants/theme';
import { useFormatter, usePalette } from '../../presentation/providers/contexts';

/** The picker's Date only carries wall-clock fields, so the device's time zone does not matter. */
export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { t, formatDay, getToday } = useFormatter();
  const themeVariant = usePalette() === darkPalette ? 'dark' : 'light';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDate = mode === 'date';
  const date = dayjs(
    isDate ? `${value || getToday()}T12:00` : `2000-01-01T${value || '09:00'}`,
  ).toDate();
  const selectDate = (selected: Date) =>
    onChange(dayjs(selected).format(isDate ? 'YYYY-MM-DD' : 'HH:mm'));
  const pickerProps = {
    mode,
    value: date,
    onValueChange: (_event: unknown, selected: Date) => selectDate(selected),
  };

  function openPicker(): void {
    if (OperatingSystem.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    } else {
      setIsSheetOpen(true);
    }
  }

  function confirmSheet(): void {
    selectDate(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={isDate && value ? formatDay(value) : value}
        icon={isDate ? 'event' : 'schedule'}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            display={isDate ? 'inline' : 'spinner'}
            themeVariant={themeVariant}
          />
          <Button label={t('common.done')} onPress={confirmSheet} />
        </Sheet>
      )}
    </>
  );
}
