import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, READABLE_WIDTH, shadows, space, type Tone } from '../constants/theme';
import { Banner } from './Banner';

export interface ToastMessage {
  text: string;
  tone: Tone;
}

/** Shown at the top, where the keyboard cannot hide it. */
export function Toast({ text, tone }: ToastMessage) {
  const top = useSafeAreaInsets().top + space.xs;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={[styles.layer, { top }]}>
      <View style={styles.toast}>
        <Banner text={text} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: READABLE_WIDTH,
    width: '100%',
    borderRadius: corner.card,
    boxShadow: shadows.raised,
  },
});
