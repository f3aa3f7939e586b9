import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_MAX_HEIGHT = 700;

/** True where decoration has to shrink or go, to keep a screen's next step in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_MAX_HEIGHT;
}
