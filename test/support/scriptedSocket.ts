/** An in-memory socket server. It plays the events that a test gives it, and records commands. */
export function createScriptedSocket() {
  const sentCommands = [];
  let listener = null;
  let eventsOnOpen = [];

  const playEvents = (...events) =>
    events.forEach(([name, payload]) => listener.onEvent(name, payload));

  return {
    sentCommands,
    playEvents,
    openSocket(_accessToken, newListener) {
      listener = newListener;
      queueMicrotask(() => {
        listener.onOpen();
        playEvents(...eventsOnOpen);
      });
      return {
        async sendCommand(name, input) {
          sentCommands.push([name, input]);
          return { data: {} };
        },
        close() {},
      };
    },
    /** Drops the connection. `events` are played when the app reconnects. */
    dropConnection(...events) {
      eventsOnOpen = events;
      listener.onClose(false);
    },
  };
}

/** A `callState` event for an incoming door call, or for no call when `changes` is null. */
export function createCallEvent(changes = {}) {
  const call = changes && {
    id: 'call-1',
    direction: 'incoming',
    state: 'ringing',
    endReason: null,
    peer: { kind: 'station', stationId: 'station-1', label: 'Lobby', hasVideo: true },
    isDoorCall: true,
    reachability: 'ringing',
    activeMs: 0,
    isLastMinute: false,
    leg: { id: 'leg-1', sdp: 'video offer', hasAudio: false, audioSdp: 'audio offer' },
    ...changes,
  };
  return ['callState', { call, waitingCalls: [] }];
}
