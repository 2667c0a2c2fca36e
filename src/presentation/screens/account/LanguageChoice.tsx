import type { Language } from '@menkou/contract';
import { useStore } from 'zustand';
import { ChoicePills, type Choice } from '../../components/ChoicePills';
import { useFormatter, useMenkouApp } from '../../providers/contexts';

const LANGUAGES: Choice<Language>[] = [
  { value: 'zh-TW', label: '繁體中文' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const { t } = useFormatter();
  const { preferences } = useMenkouApp();
  const selected = useStore(preferences.store, state => state.language);
  return (
    <ChoicePills
      role="radio"
      label={t('account.language')}
      choices={LANGUAGES}
      selectedValues={[selected]}
      onPress={language => preferences.update({ language })}
    />
  );
}
