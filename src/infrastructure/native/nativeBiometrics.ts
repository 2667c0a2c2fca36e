import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../../domain/platform';

const sensor = new ReactNativeBiometrics();

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => (await sensor.isSensorAvailable()).available,
  verifyUser: ({ message, cancelLabel }) =>
    // The prompt rejects when the sensor is locked out or no longer enrolled.
    sensor.simplePrompt({ promptMessage: message, cancelButtonText: cancelLabel }).then(
      ({ success }) => success,
      () => false,
    ),
};
