import type { CallAudio, CallAudioMode } from '../../domain/webRtc';

interface Tone {
  periodSeconds: number;
  notes: { hertz: number; startSeconds: number; durationSeconds: number }[];
}

const TONES: Partial<Record<CallAudioMode, Tone>> = {
  ringtone: {
    periodSeconds: 2.5,
    notes: [
      { hertz: 784, startSeconds: 0, durationSeconds: 0.7 },
      { hertz: 622, startSeconds: 0.45, durationSeconds: 1.2 },
    ],
  },
  ringback: { periodSeconds: 3, notes: [{ hertz: 440, startSeconds: 0, durationSeconds: 1.2 }] },
};

function playNotes(context: AudioContext, output: AudioNode, { notes }: Tone): void {
  for (const { hertz, startSeconds, durationSeconds } of notes) {
    const startTime = context.currentTime + startSeconds;
    const envelope = new GainNode(context, { gain: 0 });
    envelope.gain
      .setValueAtTime(0.2, startTime)
      .exponentialRampToValueAtTime(0.005, startTime + durationSeconds);
    const oscillator = new OscillatorNode(context, { frequency: hertz });
    oscillator.connect(envelope).connect(output);
    oscillator.start(startTime);
    oscillator.stop(startTime + durationSeconds);
  }
}

function startTone(context: AudioContext, tone: Tone): () => void {
  const output = new GainNode(context);
  output.connect(context.destination);
  playNotes(context, output, tone);
  const timer = setInterval(() => playNotes(context, output, tone), tone.periodSeconds * 1000);
  return () => {
    clearInterval(timer);
    output.disconnect();
  };
}

export function createBrowserCallAudio(): CallAudio {
  let context: AudioContext | undefined;
  let stopTone: (() => void) | undefined;
  // Browsers allow sound only after a user gesture.
  for (const eventName of ['pointerup', 'keydown']) {
    window.addEventListener(eventName, () => (context ??= new AudioContext()).resume(), {
      capture: true,
    });
  }
  return {
    setMode(mode) {
      const tone = TONES[mode];
      stopTone?.();
      stopTone = context && tone && startTone(context, tone);
    },
  };
}
