/** One path. Strokes have round caps and joins; a shape without `fill` is not filled. */
export type Shape = {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
};

/** Shapes in paint order, cut to the path data in `clip` when there is one. */
export type Layer = { clip?: string; shapes: Shape[] };

export type Drawing = { width: number; height: number; layers: Layer[] };
