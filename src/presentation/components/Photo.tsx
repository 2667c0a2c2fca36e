import { useMemo } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import { toDataUrl } from '../../data/dataUrl';
import { useResource } from '../hooks/useResource';
import { usePalette, useStores } from '../providers/contexts';
import { Icon } from './Icon';

interface PhotoProps extends Pick<ImageProps, 'resizeMode'> {
  id: string;
  label: string;
  isThumbnail?: boolean;
}

/** Fills its parent with an attached photo. */
export function Photo({ id, label, isThumbnail = false, resizeMode = 'cover' }: PhotoProps) {
  const { data, error } = useResource(useStores().attachments.file({ id, thumbnail: isThumbnail }));
  const source = useMemo(() => data && { uri: toDataUrl(data) }, [data]);
  const backgroundColor = usePalette().neutralTint;
  if (!source) {
    return (
      <View style={[styles.photo, styles.placeholder, { backgroundColor }]}>
        <Icon name={error ? 'hide-image' : 'image'} />
      </View>
    );
  }
  return <Image source={source} aria-label={label} resizeMode={resizeMode} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: '100%' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
