import { useState } from 'react';
import { Keypad } from '../../components/Keypad';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';

export function ToneKeypad() {
  const { connection } = useSession();
  const { showError } = useFeedback();
  const [sentTones, setSentTones] = useState('');
  const sendTone = (tone: string) =>
    connection
      .sendCommand('sendTone', { tone })
      .then(() => setSentTones(tones => (tones + tone).slice(-16)), showError);
  return (
    <Column gap="sm">
      <Text variant="title" isCentered>
        {sentTones}
      </Text>
      <Keypad keys="123456789*0#" onPress={sendTone} />
    </Column>
  );
}
