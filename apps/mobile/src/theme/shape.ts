export const space = { margin: 24, gutter: 16, grid: 9, gap: 7, card: 15 } as const;

export const radius = { card: 20, field: 17, dialogButton: 15, thumbnail: 10, photo: 35, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const shadows = {
  card: '0 1px 10px rgba(0, 0, 0, 0.12)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.18)',
} as const;

export const durations = { dialog: 100, toggle: 180, sheet: 210, map: 280, footstep: 220 } as const;
