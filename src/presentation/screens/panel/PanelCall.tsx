import { SECOND_MS, type CallSnapshot } from '@menkou/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { joinDetails } from '../../../i18n/formatter';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { useFormatter, useSession } from '../../providers/contexts';
import { PanelKey } from './PanelKey';
import { PanelMessage } from './PanelMessage';

const RESULT_DISPLAY_MS = 20 * SECOND_MS;

interface PanelCallProps {
  call: CallSnapshot;
}

export function PanelCall({ call: { peer, state, endReason, reachability } }: PanelCallProps) {
  const { t, formatParty } = useFormatter();
  const controller = useSession().call;
  const isSoundless = useStore(
    controller.store,
    media => media.isMicrophoneDenied || media.isMediaBlocked,
  );
  const { officePhone } = useIdentity().community;
  const subtitle = formatParty(peer);
  const endCall = () => controller.endCall();
  const { runAction } = useAction();
  const isUnanswered =
    state === 'missed' ||
    state === 'declined' ||
    (state === 'ringing' && reachability !== 'ringing');
  const guardKey = peer.kind === 'home' && isUnanswered && (
    <PanelKey
      tone="brand"
      icon="support-agent"
      label={t('panel.callGuard')}
      onPress={() => runAction(() => controller.transferToGuard())}
    />
  );

  useEffect(() => {
    const displayMs = endReason === 'doorOpened' ? 0 : RESULT_DISPLAY_MS;
    const timer = endReason ? setTimeout(() => controller.endCall(), displayMs) : undefined;
    return () => clearTimeout(timer);
  }, [controller, endReason]);

  if (endReason) {
    return (
      <PanelMessage
        icon="phone-missed"
        tone="neutral"
        title={t(`calls.end_${endReason === 'declined' ? 'noAnswer' : endReason}`)}
        subtitle={subtitle}
      >
        {guardKey}
        <PanelKey label={t('common.back')} onPress={endCall} />
      </PanelMessage>
    );
  }
  const isActive = state === 'active';
  const ringingText = t(
    reachability === 'waiting' ? 'calls.status_waiting' : 'calls.status_ringing',
  );
  return (
    <PanelMessage
      icon={isActive ? 'record-voice-over' : 'ring-volume'}
      tone={isActive ? 'good' : 'info'}
      title={isActive ? t('panel.talking') : ringingText}
      subtitle={subtitle}
    >
      {isSoundless && (
        <Banner
          tone="warning"
          icon="mic-off"
          text={joinDetails(
            t('panel.noSound'),
            officePhone && t('panel.phoneOffice', { phone: officePhone }),
          )}
        />
      )}
      {guardKey}
      <PanelKey
        tone="danger"
        icon="call-end"
        label={t(isActive ? 'calls.end' : 'common.cancel')}
        onPress={endCall}
      />
    </PanelMessage>
  );
}
