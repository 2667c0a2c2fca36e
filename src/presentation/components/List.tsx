import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** How far beyond the viewport rows are rendered. */
const DRAW_DISTANCE = 250;
/** New rows arrive at the top and should be seen there. */
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemId = (item: { id: string }) => item.id;

export function List<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
