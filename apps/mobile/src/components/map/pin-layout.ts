import { hasOverlap, type Point, type Rect, type Size } from '@/lib/map-geometry';

export interface CalloutText {
  title: string;
  /** The lines below the title. */
  details: string[];
}

interface CalloutCandidate {
  pinId: string;
  /** The pin's tip, from the viewport's top-left corner. */
  point: Point;
  text: CalloutText;
}

export const PIN_DIAMETER = 60;
export const PIN_TAIL_HEIGHT = 7;
/** The pin with its tail and shadow. */
export const PIN_SIZE: Size = { width: 72, height: 73 };
const MAX_OPEN_CALLOUTS = 5;
/** The centre of a cluster's count badge: `x` to the right of the pin's tip and `y` above it. */
export const BADGE_OFFSET: Point = { x: 23, y: 57 };

const CALLOUT_WIDTH = { min: 96, max: 236, padding: 34 };
const CALLOUT_HEIGHT = { titleOnly: 36, detailLine: 15 };
const CALLOUT_SHADOW_MARGIN = 6;
const CHARACTER_WIDTH = { title: 7.9, detail: 5.6 };

/** Estimated from the text, because a marker's size must be known before it is laid out. */
export function estimateCalloutSize({ title, details }: CalloutText): Size {
  const textWidth = Math.max(
    title.length * CHARACTER_WIDTH.title,
    ...details.map((line) => line.length * CHARACTER_WIDTH.detail),
  );
  const width = Math.ceil(textWidth) + CALLOUT_WIDTH.padding;
  return {
    width: Math.min(CALLOUT_WIDTH.max, Math.max(CALLOUT_WIDTH.min, width)),
    height: CALLOUT_HEIGHT.titleOnly + details.length * CALLOUT_HEIGHT.detailLine,
  };
}

export function getCalloutMarkerSize(callout: CalloutText): Size {
  const { width, height } = estimateCalloutSize(callout);
  return {
    width: width + 2 * CALLOUT_SHADOW_MARGIN,
    height: PIN_SIZE.height + height + CALLOUT_SHADOW_MARGIN,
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

export function getCalloutRect({ x, y }: Point, text: CalloutText): Rect {
  const size = estimateCalloutSize(text);
  return { x: x - size.width / 2, y: y - PIN_SIZE.height - size.height, ...size };
}

function isInsideArea({ x, y, width, height }: Rect, area: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= area.width && y + height <= area.height;
}

/**
 * Returns, by pin id, the texts of the first `candidates` that fit in `area` and cover no pin or other callout.
 * A pin may have several candidates, of which at most one opens.
 */
export function selectOpenCallouts(
  candidates: readonly CalloutCandidate[],
  area: Size,
): Map<string, CalloutText> {
  const openCallouts = new Map<string, CalloutText>();
  const obstacles = candidates.map(({ pinId, point }) => ({ pinId, rect: getPinRect(point) }));
  for (const { pinId, point, text } of candidates) {
    const rect = getCalloutRect(point, text);
    const isBlocked = obstacles.some(
      (obstacle) => obstacle.pinId !== pinId && hasOverlap(obstacle.rect, rect),
    );
    if (openCallouts.has(pinId) || isBlocked || !isInsideArea(rect, area)) continue;
    openCallouts.set(pinId, text);
    obstacles.push({ pinId, rect });
    if (openCallouts.size === MAX_OPEN_CALLOUTS) break;
  }
  return openCallouts;
}
