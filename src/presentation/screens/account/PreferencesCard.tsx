import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Biometrics } from '../../../domain/platform';
import { Card } from '../../components/Card';
import { ChoicePills } from '../../components/ChoicePills';
import { Field } from '../../components/form/Field';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter, useMenkouApp } from '../../providers/contexts';
import { LanguageChoice } from './LanguageChoice';

const THEMES = ['system', 'light', 'dark'] as const;

function BiometricLockSwitch({ biometrics }: { biometrics: Biometrics }) {
  const { t } = useFormatter();
  const { preferences } = useMenkouApp();
  const isOn = useStore(preferences.store, state => state.isBiometricLockOn);
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics]);

  async function setLockOn(isBiometricLockOn: boolean): Promise<void> {
    if (
      await biometrics.verifyUser({
        message: t('account.biometricLock'),
        cancelLabel: t('common.cancel'),
      })
    ) {
      await preferences.update({ isBiometricLockOn });
    }
  }

  return (
    <SwitchRow
      label={t('account.biometricLock')}
      hint={t(isAvailable ? 'account.biometricLockHint' : 'account.biometricsUnavailable')}
      isOn={isOn}
      isDisabled={!isAvailable}
      onChange={setLockOn}
    />
  );
}

export function PreferencesCard() {
  const { t } = useFormatter();
  const { preferences, platform } = useMenkouApp();
  const selectedTheme = useStore(preferences.store, state => state.theme);
  const themeChoices = THEMES.map(value => ({ value, label: t(`account.theme_${value}`) }));
  return (
    <Card>
      <Field label={t('account.language')}>
        <LanguageChoice />
      </Field>
      <Field label={t('account.theme')}>
        <ChoicePills
          role="radio"
          label={t('account.theme')}
          choices={themeChoices}
          selectedValues={[selectedTheme]}
          onPress={theme => preferences.update({ theme })}
        />
      </Field>
      {platform.biometrics && <BiometricLockSwitch biometrics={platform.biometrics} />}
    </Card>
  );
}
