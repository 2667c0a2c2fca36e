import { createContext, useContext } from 'react';
import type { PlatformViews } from '../../domain/views';
import type { Formatter } from '../../i18n/formatter';
import type { MenkouApp } from '../../runtime/menkouApp';
import type { Session } from '../../runtime/session';
import { lightPalette } from '../constants/theme';
import type { Stores } from '../store/stores';
import { createRequiredContext } from './createRequiredContext';

export const [MenkouAppContext, useMenkouApp] =
  createRequiredContext<MenkouApp>('MenkouAppContext');
export const [ViewsContext, useViews] = createRequiredContext<PlatformViews>('ViewsContext');
export const [SessionContext, useSession] = createRequiredContext<Session & { stores: Stores }>(
  'SessionContext',
);
export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

export const useStores = () => useSession().stores;

export const PaletteContext = createContext(lightPalette);
export const usePalette = () => useContext(PaletteContext);

/** True while the call screen or the biometric lock covers this part of the tree. */
export const IsCoveredContext = createContext(false);
