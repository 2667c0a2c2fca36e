import {
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  type authEndpoints,
  type OutputOf,
} from '@menkou/contract';
import { useState } from 'react';
import { hasErrorCode } from '../../../domain/errors';
import { describeError } from '../../../i18n/formatter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useFormatter, useMenkouApp } from '../../providers/contexts';
import { CodeBoxes } from './CodeBoxes';

export type SentCode = OutputOf<typeof authEndpoints.requestCode> & { phone: string };

interface CodeFormProps {
  sentCode: SentCode;
  onChangeNumber(): void;
}

export function CodeForm({
  sentCode: { phone, channel, resendAfterSeconds },
  onChangeNumber,
}: CodeFormProps) {
  const { t } = useFormatter();
  const app = useMenkouApp();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isPending, setIsPending] = useState(false);
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAtMs) / SECOND_MS));
  const seconds = resendAfterSeconds - elapsedSeconds;

  async function sendRequest(request: () => Promise<unknown>): Promise<void> {
    setError(null);
    setIsPending(true);
    await request().catch(thrown => {
      setError(thrown);
      if (hasErrorCode(thrown, 'wrongCode', 'codeExpired')) {
        setCode('');
      }
    });
    setIsPending(false);
  }

  function enterCode(digits: string): void {
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && !isPending) {
      sendRequest(() => app.signIn(phone, digits));
    }
  }

  const resendCode = () =>
    sendRequest(() => app.requestCode(phone).then(() => setSentAtMs(Date.now())));

  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('signIn.codeTitle')}
      </Text>
      <Text tone="quiet">{t(`signIn.sentBy_${channel}`, { phone })}</Text>
      <CodeBoxes label={t('signIn.code')} code={code} onChange={enterCode} />
      {error !== null && <Banner tone="danger" text={describeError(t, error)} />}
      <Button
        label={t('signIn.title')}
        isPending={isPending}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => enterCode(code)}
      />
      <Column gap="none">
        <Button
          variant="plain"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          isDisabled={seconds > 0 || isPending}
          onPress={resendCode}
        />
        <Button variant="plain" label={t('signIn.changeNumber')} onPress={onChangeNumber} />
      </Column>
    </>
  );
}
