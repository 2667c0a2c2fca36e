import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, darkPalette, space } from '../constants/theme';
import { useFormatter } from '../providers/contexts';
import { AppModal } from './AppModal';
import { Button } from './Button';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface PhotoButtonProps {
  id: string;
  size: 'small' | 'medium' | 'large';
  label?: string;
}

/** A photo that opens full screen. */
export function PhotoButton({ id, size, label }: PhotoButtonProps) {
  const { t } = useFormatter();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const photo = { id, label: label ?? t('attachments.photo') };
  return (
    <>
      <Touchable
        aria-label={photo.label}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, styles[size]]}
      >
        <Photo {...photo} isThumbnail={size !== 'large'} />
      </Touchable>
      {isOpen && (
        <AppModal label={photo.label} onClose={() => setIsOpen(false)}>
          <View style={styles.viewer}>
            <Photo {...photo} resizeMode="contain" />
            <View style={[styles.close, { top }]}>
              <Button
                icon="close"
                variant="tinted"
                tone="neutral"
                label={t('common.close')}
                onPress={() => setIsOpen(false)}
              />
            </View>
          </View>
        </AppModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.card, overflow: 'hidden' },
  small: { width: 56, height: 56 },
  medium: { width: 88, height: 88 },
  large: { width: '100%', aspectRatio: 4 / 3 },
  viewer: { flex: 1, backgroundColor: darkPalette.page },
  close: { position: 'absolute', right: 0, margin: space.md },
});
