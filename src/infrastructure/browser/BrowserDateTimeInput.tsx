import type { DateTimeInputProps } from '../../domain/views';
import { corner, darkPalette, textVariants } from '../../presentation/constants/theme';
import { usePalette } from '../../presentation/providers/contexts';

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  const style = {
    minHeight: 46,
    padding: '0 12px',
    font: `${textVariants.heading.fontSize}px system-ui, sans-serif`,
    color: palette.text,
    background: palette.card,
    border: `1px solid ${palette.fieldBorder}`,
    borderRadius: corner.card,
    colorScheme: palette === darkPalette ? 'dark' : 'light',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}
