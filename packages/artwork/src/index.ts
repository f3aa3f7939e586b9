export { drawBrandMark } from './brand/mark.ts';
export { drawWordmark } from './brand/wordmark.ts';
export type { Drawing, Layer, Shape } from './drawing.ts';
export { backdropOf, drawGroupSilhouette, drawSpecies } from './illustrations.ts';
export { toSvg } from './svg.ts';
