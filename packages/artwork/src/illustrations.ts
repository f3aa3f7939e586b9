import { drawBrandMark } from './brand/mark.ts';
import type { Drawing } from './drawing.ts';

export function drawGroupSilhouette(_group: string, colour = '#2B5FA8'): Drawing {
  return drawBrandMark(colour);
}

export function drawSpecies(_speciesId: string, group: string): Drawing {
  return drawGroupSilhouette(group);
}

export function backdropOf(_speciesId: string, _group: string): string {
  return '#DCE8F7';
}
