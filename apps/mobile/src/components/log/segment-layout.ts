import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';
import { ADD_BUTTON_SIZE } from './AddSightingButton';
import { MASONRY_PADDING } from './SightingCard';

/** What the Log tab passes to the list of each segment. */
export interface SegmentProps {
  header: ReactElement;
  searchText: string;
  onScroll: ScrollViewProps['onScroll'];
}

export const segmentStyles = StyleSheet.create({
  content: { paddingHorizontal: MASONRY_PADDING, paddingBottom: ADD_BUTTON_SIZE + space.margin },
  banner: { marginHorizontal: space.grid - MASONRY_PADDING, marginVertical: space.grid },
});
