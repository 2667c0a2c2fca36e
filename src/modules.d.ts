// Types for the libraries that ship none.

declare module 'react-native-vector-icons/dist/MaterialIcons' {
  import type { ComponentType } from 'react';
  import type { TextProps } from 'react-native';

  const MaterialIcons: ComponentType<TextProps & { name: string; size: number; color: string }>;
  export default MaterialIcons;
}

declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    setBrightness(level: number): void;
    /** Android only. */
    setAppBrightness(level: number): void;
  };
  export default ScreenBrightness;
}
