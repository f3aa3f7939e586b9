import { hasOverlap, type Point, type Rect, type Size } from '@/lib/map-geometry';

export interface CalloutText {
  title: string;
  /** An empty string omits the line. */
  subtitle: string;
  caption: string;
}

export interface PinPlacement {
  id: string;
  /** The pin's tip, from the viewport's top-left corner. */
  point: Point;
  calloutWidth: number;
}

export const PIN_DIAMETER = 60;
export const PIN_TAIL_HEIGHT = 7;
/** The pin with its tail and shadow. */
export const PIN_SIZE: Size = { width: 72, height: 73 };
export const CALLOUT_HEIGHT = 66;
export const MAX_OPEN_CALLOUTS = 5;
/** The centre of a cluster's count badge: `x` to the right of the pin's tip and `y` above it. */
export const BADGE_OFFSET: Point = { x: 23, y: 57 };

const CALLOUT_WIDTH = { min: 96, max: 181, padding: 34 };
const CALLOUT_SHADOW_MARGIN = 6;
const CHARACTER_WIDTH = { title: 7.9, detail: 5.6 };

/** Estimated from the text, because a marker's size must be known before it is laid out. */
export function estimateCalloutWidth({ title, subtitle, caption }: CalloutText): number {
  const textWidth = Math.max(
    title.length * CHARACTER_WIDTH.title,
    Math.max(subtitle.length, caption.length) * CHARACTER_WIDTH.detail,
  );
  const width = Math.ceil(textWidth) + CALLOUT_WIDTH.padding;
  return Math.min(CALLOUT_WIDTH.max, Math.max(CALLOUT_WIDTH.min, width));
}

export function getCalloutMarkerSize(callout: CalloutText): Size {
  return {
    width: estimateCalloutWidth(callout) + 2 * CALLOUT_SHADOW_MARGIN,
    height: PIN_SIZE.height + CALLOUT_HEIGHT + CALLOUT_SHADOW_MARGIN,
  };
}

export function getBadgeStyle(itemCount: number) {
  if (itemCount < 10) return { diameter: 35, fill: 'amber' } as const;
  if (itemCount < 50) return { diameter: 45, fill: 'orange' } as const;
  return { diameter: 55, fill: 'coral' } as const;
}

export function getClusterMarkerSize(itemCount: number): Size {
  const { diameter } = getBadgeStyle(itemCount);
  return { width: 2 * BADGE_OFFSET.x + diameter, height: Math.ceil(BADGE_OFFSET.y + diameter / 2) };
}

export function getPinRect({ x, y }: Point): Rect {
  return { x: x - PIN_SIZE.width / 2, y: y - PIN_SIZE.height, ...PIN_SIZE };
}

export function getCalloutRect({ x, y }: Point, width: number): Rect {
  return { x: x - width / 2, y: y - PIN_SIZE.height - CALLOUT_HEIGHT, width, height: CALLOUT_HEIGHT };
}

function isInsideArea({ x, y, width, height }: Rect, area: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= area.width && y + height <= area.height;
}

/** Returns the ids of the first `pins` whose callouts fit in `area` and cover no pin or other callout. */
export function selectOpenCallouts(pins: readonly PinPlacement[], area: Size): Set<string> {
  const openIds = new Set<string>();
  const obstacles = pins.map(({ id, point }) => ({ id, rect: getPinRect(point) }));
  for (const { id, point, calloutWidth } of pins) {
    const rect = getCalloutRect(point, calloutWidth);
    const isBlocked = obstacles.some((obstacle) => obstacle.id !== id && hasOverlap(obstacle.rect, rect));
    if (isBlocked || !isInsideArea(rect, area)) continue;
    openIds.add(id);
    obstacles.push({ id, rect });
    if (openIds.size === MAX_OPEN_CALLOUTS) break;
  }
  return openIds;
}
