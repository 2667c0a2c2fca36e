import { getCallBackTarget, type CallSnapshot } from '@menkou/contract';
import { useStore } from 'zustand';
import { isCallLive, isIncomingRing } from '../../../domain/callStatus';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useFormatter, useMenkouApp, useSession } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';
import { CallControl } from './CallControl';

interface CallControlsProps {
  call: CallSnapshot;
}

export function CallControls({ call }: CallControlsProps) {
  const { t } = useFormatter();
  const controller = useSession().call;
  const hasEarpiece = useMenkouApp().platform.callAudio.setSpeakerOn !== undefined;
  const { isAnswering, isMuted, isSpeakerOn } = useStore(controller.store);
  const { showError } = useFeedback();
  const placeCall = usePlaceCall();
  const endCall = () => controller.endCall();

  if (!isCallLive(call)) {
    const target =
      call.direction === 'outgoing' && call.endReason !== 'hungUp' && getCallBackTarget(call.peer);
    return (
      <>
        <CallControl icon="close" label={t('common.close')} onPress={endCall} />
        {target && (
          <CallControl
            icon="call"
            tone="good"
            label={t('calls.callAgain')}
            onPress={() => placeCall(() => controller.startCall(target))}
          />
        )}
      </>
    );
  }
  if (isIncomingRing(call) && !isAnswering) {
    return (
      <>
        <CallControl
          icon="call-end"
          tone="danger"
          label={t('calls.decline')}
          onPress={() => controller.declineCall()}
        />
        <CallControl
          icon="call"
          tone="good"
          label={t('calls.answer')}
          onPress={() => controller.answerCall().catch(showError)}
        />
      </>
    );
  }
  // End is first, so that a second tap on Answer's position does not hang up.
  return (
    <>
      <CallControl icon="call-end" tone="danger" label={t('calls.end')} onPress={endCall} />
      <CallControl
        icon="mic-off"
        label={t('calls.mute')}
        isOn={isMuted}
        onPress={() => controller.setMuted(!isMuted)}
      />
      {hasEarpiece && (
        <CallControl
          icon="volume-up"
          label={t('calls.speaker')}
          isOn={isSpeakerOn}
          onPress={() => controller.setSpeakerOn(!isSpeakerOn)}
        />
      )}
    </>
  );
}
