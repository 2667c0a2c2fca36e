import Geolocation from '@react-native-community/geolocation';
import { Platform as OperatingSystem } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { POSITION_OPTIONS, type LocationSource } from '../../domain/location';

const LOCATION =
  OperatingSystem.OS === 'android'
    ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
    : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

export const nativeLocation: LocationSource = {
  async getPosition(mayPrompt) {
    const status = await (mayPrompt ? request(LOCATION) : check(LOCATION));
    if (status !== 'granted') {
      throw new Error(`Location permission is ${status}`);
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    );
  },
};
