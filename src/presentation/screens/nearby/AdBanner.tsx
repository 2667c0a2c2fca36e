import type { AdSlot } from '@menkou/contract';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { corner, space } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

interface AdBannerProps {
  ad: AdSlot | null | undefined;
}

/** Takes no room unless there is a current ad whose image has loaded. */
export function AdBanner({ ad }: AdBannerProps) {
  const { getToday } = useFormatter();
  return ad && ad.activeUntil >= getToday() ? <AdImage ad={ad} /> : null;
}

function AdImage({ ad: { imageId, merchantId, merchantName } }: { ad: AdSlot }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { data } = useResource(useStores().attachments.file({ id: imageId, thumbnail: false }));
  if (!data) {
    return null;
  }
  const content = (
    <>
      <Photo id={imageId} label={merchantName ?? t('nearby.ad')} />
      <View style={styles.label}>
        <Pill tone="neutral" label={t('nearby.ad')} />
      </View>
    </>
  );
  return merchantId ? (
    <Touchable
      aria-label={`${t('nearby.ad')}: ${merchantName}`}
      onPress={() => navigate('Merchant', { id: merchantId })}
      style={styles.banner}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.banner}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 3, borderRadius: corner.card, overflow: 'hidden' },
  label: { position: 'absolute', top: space.sm, right: space.sm },
});
