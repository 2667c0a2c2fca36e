import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen turns this into the base class of StandbyModule.kt. */
export interface Spec extends TurboModule {
  /** Runs the foreground service under a notification with `text`. Null stops it. */
  setStandby(text: string | null): void;
  /** `isLive` shows the activity over the lock screen. `inProgressText` keeps the microphone. */
  setCall(isLive: boolean, inProgressText: string | null): void;
  setKeepScreenOn(isOn: boolean): void;
  requestBatteryExemption(): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('Standby');
