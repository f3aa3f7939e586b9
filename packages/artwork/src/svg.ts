import type { Drawing, Layer, Shape } from './drawing.ts';

function element(name: string, attributes: Record<string, string | number | undefined>): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}="${String(value).replace(/[&<"]/g, (c) => `&#${c.charCodeAt(0)};`)}"`);
  return `<${name} ${written.join(' ')}/>`;
}

function shapeToSvg({ d, fill = 'none', stroke, strokeWidth, opacity }: Shape): string {
  return element('path', { d, fill, stroke, 'stroke-width': strokeWidth, opacity });
}

/** Ids are global in a web page, so each is derived from its path and inlined drawings cannot clash. */
function clipId(clip: string): string {
  let hash = 0;
  for (const character of clip) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  return `clip-${hash.toString(36)}`;
}

function layerToSvg({ clip, shapes }: Layer): string {
  const paths = shapes.map(shapeToSvg).join('');
  if (clip === undefined) return paths;
  const id = clipId(clip);
  return `<clipPath id="${id}">${element('path', { d: clip })}</clipPath><g clip-path="url(#${id})">${paths}</g>`;
}

export function toSvg({ width, height, layers }: Drawing, options: { background?: string } = {}): string {
  const ground = options.background ? element('rect', { width, height, fill: options.background }) : '';
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">` +
    `${ground}${layers.map(layerToSvg).join('')}</svg>`
  );
}
