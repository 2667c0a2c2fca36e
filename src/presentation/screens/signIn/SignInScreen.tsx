import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { corner, lightPalette, space } from '../../constants/theme';
import { PaletteContext, useFormatter } from '../../providers/contexts';
import { LanguageChoice } from '../account/LanguageChoice';
import { CodeForm, type SentCode } from './CodeForm';
import { PairingForm } from './PairingForm';
import { PhoneForm } from './PhoneForm';

export function SignInScreen() {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isPairing, setIsPairing] = useState(false);

  const signInForm = sentCode ? (
    <CodeForm sentCode={sentCode} onChangeNumber={() => setSentCode(null)} />
  ) : (
    <PhoneForm onSent={setSentCode} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PaletteContext value={lightPalette}>
          <Column
            gap="sm"
            align="center"
            style={[styles.hero, { paddingTop: insets.top + space.xxl }]}
          >
            <Logo size={80} />
            <Text variant="display" tone="onBrand" role="heading">
              {t('common.appName')}
            </Text>
            <Text tone="onBrand" isCentered>
              {t('signIn.tagline')}
            </Text>
          </Column>
        </PaletteContext>
        <Column style={styles.content}>
          <Card isRaised>{isPairing ? <PairingForm /> : signInForm}</Card>
          <Column gap="xs" align="center">
            <LanguageChoice />
            <Button
              variant="plain"
              tone="neutral"
              label={t(isPairing ? 'common.back' : 'signIn.pairLink')}
              onPress={() => setIsPairing(!isPairing)}
            />
          </Column>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    backgroundColor: lightPalette.brand,
    paddingHorizontal: space.lg,
    paddingBottom: space.xxl + space.xl,
    borderBottomLeftRadius: corner.sheet,
    borderBottomRightRadius: corner.sheet,
  },
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    marginTop: -space.xxl,
    paddingHorizontal: space.md,
  },
});
