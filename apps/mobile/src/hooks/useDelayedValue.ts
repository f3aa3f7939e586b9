import { useDebounce } from 'use-debounce';
import { RENDER_DELAY_MS } from '@/lib/render-delay';

/**
 * Follows `value` a frame later. Use it instead of `useDeferredValue` for anything that feeds a FlashList: the
 * list drops layouts while it renders, and throws if a row reports its size during an interrupted render.
 */
export const useDelayedValue = <Value>(value: Value): Value => useDebounce(value, RENDER_DELAY_MS)[0];
