/** Both networks take a square of this many pixels a side, as uint8 RGB without normalization. */
export const INPUT_SIZE = 224;

/** The classifier's outputs: 964 birds and `background`. */
export const LOGIT_COUNT = 965;

/** Three network inputs from one photo. Averaging their logits is more accurate than using any one. */
export interface PhotoViews {
  /** The whole photo, without preserving its aspect ratio. */
  full: Uint8Array;
  centre: Uint8Array;
  mirroredCloseUp: Uint8Array;
}
