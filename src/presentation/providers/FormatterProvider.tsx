import type { Language } from '@menkou/contract';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createFormatter } from '../../i18n/formatter';
import { FormatterContext, useMenkouApp } from './contexts';

interface FormatterProviderProps {
  timezone: string;
  /** Defaults to the device's preference. */
  language?: Language;
  children: ReactNode;
}

export function FormatterProvider({
  timezone,
  language: override,
  children,
}: FormatterProviderProps) {
  const { preferences } = useMenkouApp();
  const language = useStore(preferences.store, state => override ?? state.language);
  const formatter = useMemo(() => createFormatter(language, timezone), [language, timezone]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
