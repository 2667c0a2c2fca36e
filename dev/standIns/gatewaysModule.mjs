// A GATEWAYS_MODULE for running the production build in tests and benchmarks.

export const sms = { async send() {} };

export const telephony = {
  async dial(_number, listener) {
    setImmediate(listener.onAnswer);
    return { sendAudio: listener.onAudio, sendTone() {} };
  },
  async hangup() {},
  balance: async () => 1,
};
