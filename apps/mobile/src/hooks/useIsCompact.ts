import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 350;

/** True on a narrow screen or with large system text, where text needs room that pictures would take. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_MAX_WIDTH;
}
