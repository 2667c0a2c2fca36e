export interface SystemCall {
  id: string;
  /** `ringing` is an unanswered incoming call. `inProgress` is any call that uses the microphone. */
  phase: 'ringing' | 'inProgress';
  title: string;
  body: string;
  answerLabel: string;
  declineLabel: string;
}

export type CallAction = 'answer' | 'decline';

/** How calls reach a phone whose screen is off or whose app is closed. */
export interface SystemCalls {
  /** Keeps the app running while signed in, under a notification with `text`. Null stops it. */
  setStandby(text: string | null): void;
  /** Called when the call or its phase changes. Null when there is no live call. */
  setCall(call: SystemCall | null): void;
  /** Reports the buttons of the system's ring. */
  subscribeToActions(listener: (action: CallAction, callId: string) => void): void;
}
