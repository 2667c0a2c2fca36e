import type { Barcodes } from '@menkou/contract';
import JsBarcode from 'jsbarcode';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightPalette, space } from '../constants/theme';
import { useFullBrightness } from '../hooks/useFullBrightness';
import { PaletteContext, useFormatter } from '../providers/contexts';
import { Banner } from './Banner';
import { Column } from './Stack';
import { Text } from './Text';

const BAR_HEIGHT = 56;
/** The longest segment with a quiet zone of 10 narrow bars on each side. */
const WIDEST_MODULE_COUNT = 307;

/** Every bar starts and ends on a physical pixel, because a blurred edge does not scan. */
function buildBarsPath(text: string, width: number): string {
  const output: { encodings?: { data: string }[] } = {};
  JsBarcode(output, text, { format: 'CODE39' });
  const bits = output.encodings?.[0]?.data ?? '';
  const pixelRatio = PixelRatio.get();
  const moduleWidth =
    Math.max(1, Math.floor((width * pixelRatio) / WIDEST_MODULE_COUNT)) / pixelRatio;
  const left = PixelRatio.roundToNearestPixel((width - bits.length * moduleWidth) / 2);
  return [...bits.matchAll(/1+/g)]
    .map(
      ({ 0: bar, index }) =>
        `M${left + index * moduleWidth} 0v${BAR_HEIGHT}h${bar.length * moduleWidth}V0z`,
    )
    .join('');
}

interface StoreBarcodesProps {
  barcodes: Barcodes;
  collectableUntil: string | null;
}

/** Black on white in both themes, across the whole width of the page. */
export function StoreBarcodes({ barcodes, collectableUntil }: StoreBarcodesProps) {
  const { t, formatDay } = useFormatter();
  const [width, setWidth] = useState(WIDEST_MODULE_COUNT);
  useFullBrightness();
  const lastDayText = collectableUntil
    ? t('bills.collectableUntil', { day: formatDay(collectableUntil) })
    : '';
  return (
    <>
      <PaletteContext value={lightPalette}>
        <Column style={styles.panel} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {barcodes.map((text, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${t('bills.barcode', { number: index + 1 })}: ${text}`}
            >
              <Svg width="100%" height={BAR_HEIGHT}>
                <Path d={buildBarsPath(text, width)} fill="black" />
              </Svg>
              <Text isCentered>{text}</Text>
            </View>
          ))}
        </Column>
      </PaletteContext>
      <Banner tone="info" text={`${t('bills.storeHint')} ${lastDayText}`} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: -space.md, paddingVertical: space.md, backgroundColor: 'white' },
});
