import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * FlashList mounts twice this many points of rows outside the viewport, mostly ahead of the scroll, and adds a
 * projection from the scroll velocity. A search renders all mounted rows again on each keystroke.
 */
const DRAW_DISTANCE = 120;

/** Otherwise a new first row, such as a better search result, is inserted above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** FlashList with the app's defaults. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
