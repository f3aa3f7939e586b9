import { useIsFocused } from 'expo-router';
import { Children, isValidElement, memo, useState, type PropsWithChildren } from 'react';
import { useDebounce } from 'use-debounce';
import { keepMountOrder } from './mount-order';

/** Covers the screen transition, during which Android reattaches the map and restores its features. */
const REATTACH_DELAY_MS = 500;

const AppendOnlyChildren = memo(
  function AppendOnlyChildren({ children }: PropsWithChildren<{ isFrozen: boolean }>) {
    const elements = Children.toArray(children).filter(isValidElement);
    const elementsByKey = new Map(elements.map((element) => [element.key, element]));
    const [mountedKeys, setMountedKeys] = useState([...elementsByKey.keys()]);

    const keys = keepMountOrder(mountedKeys, [...elementsByKey.keys()]);
    if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
    return keys.map((key) => elementsByKey.get(key));
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * Wraps the keyed children of a MapView. On Android, react-native-maps 1.27 leaves a marker that can no
 * longer be removed in two cases, which this component prevents:
 * - a child is inserted before the end, because MapView.safeAddFeature overwrites that index;
 * - the children change behind another screen, because onDetachedFromWindow empties the feature list.
 */
export function MapFeatures({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [isReattached] = useDebounce(isFocused, REATTACH_DELAY_MS);
  return <AppendOnlyChildren isFrozen={!isFocused || !isReattached}>{children}</AppendOnlyChildren>;
}
