import type { StyleProp, ViewStyle } from 'react-native';
export function AddSightingButton(_props: { style?: StyleProp<ViewStyle> }) {
  return null;
}
