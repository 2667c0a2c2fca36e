import type { Coordinates } from '@menkou/contract';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MerchantMapProps } from '../../domain/views';

/** About one kilometre. */
const SPAN_DEGREES = 0.01;

const toLatLng = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });

export function NativeMerchantMap({ center, merchants, onSelect }: MerchantMapProps) {
  return (
    <MapView
      initialRegion={{
        ...toLatLng(center),
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}
      toolbarEnabled={false}
      style={styles.map}
    >
      {merchants.map(merchant => (
        <Marker
          key={merchant.id}
          coordinate={toLatLng(merchant)}
          title={merchant.name}
          description={merchant.promo ?? merchant.address}
          onCalloutPress={() => onSelect(merchant.id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
