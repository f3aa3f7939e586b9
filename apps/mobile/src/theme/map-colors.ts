import { colors } from './colors';

/** Circle overlays. The fills are translucent, so that the map stays readable under them. */
export const circleColors = {
  radarRange: { strokeColor: colors.azure, fillColor: 'rgba(65, 144, 255, 0.06)' },
  roundedArea: { strokeColor: colors.azureText, fillColor: 'rgba(65, 144, 255, 0.22)' },
} as const;
