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
    setBrightness(level: number): Promise<void>;
    /** Android only. */
    setAppBrightness(level: number): Promise<void>;
  };
  export default ScreenBrightness;
}

declare module 'xcode' {
  /** Objects by type, then by ID. */
  type Sections = Record<string, Record<string, { path?: string }>>;

  export function project(path: string): {
    parseSync(): { hash: { project: { objects: Sections } } };
  };
}
