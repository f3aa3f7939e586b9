import { boundsAround } from '@kievit/domain';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { createClusterIndex } from '@/components/map/clustering';
import { getCalloutRect, getPinRect, selectOpenCallouts } from '@/components/map/pin-layout';
import { createViewport, hasOverlap, projectToViewport } from '@/lib/map-geometry';
import { keepMountOrder } from '@/platform/native/mount-order';
import { RADAR_CENTER } from '../support/radar-data';

const PHONE_WIDTH = 390;
const RANGE = boundsAround(RADAR_CENTER, 10);
const VIEWPORT = createViewport(RANGE, PHONE_WIDTH);

const permille = fc.integer({ min: 0, max: 1000 });
const positionInRange = fc.tuple(permille, permille).map(([north, east]) => ({
  lat: RANGE.south + ((RANGE.north - RANGE.south) * north) / 1000,
  lng: RANGE.west + ((RANGE.east - RANGE.west) * east) / 1000,
}));

describe('createViewport', () => {
  it('returns zoom 1 for half the world on 256 points', () => {
    expect(createViewport({ south: 0, north: 60, west: 0, east: 180 }, 256).zoom).toBe(1);
  });

  it('gives a square area a square size', () => {
    expect(VIEWPORT.height / VIEWPORT.width).toBeCloseTo(1, 2);
  });

  it('projects the south-east corner to the bottom right', () => {
    const { x, y } = projectToViewport({ lat: RANGE.south, lng: RANGE.east }, VIEWPORT);
    expect(x).toBeCloseTo(VIEWPORT.width);
    expect(y).toBeCloseTo(VIEWPORT.height);
  });
});

describe('createClusterIndex', () => {
  it('counts every item in the viewport exactly once', () => {
    fc.assert(
      fc.property(fc.array(positionInRange, { maxLength: 80, size: 'max' }), (items) => {
        const clusters = createClusterIndex(items).getClusters(VIEWPORT);
        expect(clusters.reduce((sum, { itemCount }) => sum + itemCount, 0)).toBe(items.length);
      }),
    );
  });

  it('reduces 500 items to at most 40 pins', () => {
    const items = fc.sample(fc.noBias(positionInRange), { numRuns: 500, seed: 1 });
    expect(createClusterIndex(items).getClusters(VIEWPORT).length).toBeLessThanOrEqual(40);
  });

  it('represents a cluster by its highest-priority member', () => {
    const items = [0.002, 0, 0.001].map((offset) => ({ ...RADAR_CENTER, lat: RADAR_CENTER.lat + offset }));
    expect(createClusterIndex(items).getClusters(VIEWPORT)).toMatchObject([
      { topItem: items[0], itemCount: 3 },
    ]);
  });

  it('expands a cluster to bounds at which it splits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 25 }), (offset) => {
        const index = createClusterIndex([
          RADAR_CENTER,
          { ...RADAR_CENTER, lat: RADAR_CENTER.lat + offset / 1000 },
        ]);
        const clusterId = index.getClusters(VIEWPORT)[0]?.clusterId;
        assert(clusterId);
        const { bounds } = index.expandCluster(clusterId, VIEWPORT);
        assert(bounds);
        expect(index.getClusters(createViewport(bounds, PHONE_WIDTH))).toHaveLength(2);
      }),
    );
  });

  it.each([
    { gapPoints: 58, expectedPinCount: 1 },
    { gapPoints: 88, expectedPinCount: 2 },
  ])(
    'draws items $gapPoints points apart as $expectedPinCount pins at any zoom',
    ({ gapPoints, expectedPinCount }) => {
      fc.assert(
        fc.property(fc.integer({ min: 1, max: 150 }), (radiusKm) => {
          const bounds = boundsAround(RADAR_CENTER, radiusKm);
          const lngGap = ((bounds.east - bounds.west) * gapPoints) / PHONE_WIDTH;
          const index = createClusterIndex([
            RADAR_CENTER,
            { ...RADAR_CENTER, lng: RADAR_CENTER.lng + lngGap },
          ]);
          expect(index.getClusters(createViewport(bounds, PHONE_WIDTH))).toHaveLength(expectedPinCount);
        }),
      );
    },
  );

  it('keeps items at one position clustered at the highest zoom level', () => {
    const closeViewport = createViewport(boundsAround(RADAR_CENTER, 0.005), PHONE_WIDTH);
    expect(createClusterIndex([RADAR_CENTER, RADAR_CENTER]).getClusters(closeViewport)).toHaveLength(1);
  });
});

describe('selectOpenCallouts', () => {
  const createPin = (x: number, y: number, index = 0) => ({
    pinId: String(index),
    point: { x, y },
    text: { title: '2× Merlin', details: ['Noorderpark', '2 h ago · Community'] },
  });

  it('opens no callout over another pin or callout', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(permille, permille), { maxLength: 30, size: 'max' }), (points) => {
        const pins = points.map(([x, y], index) => createPin(x, y, index));
        const openCallouts = selectOpenCallouts(pins, { width: 1000, height: 1000 });
        const callouts = pins
          .filter(({ pinId }) => openCallouts.has(pinId))
          .map(({ point, text }) => getCalloutRect(point, text));
        const obstacles = [...callouts, ...pins.map(({ point }) => getPinRect(point))];
        for (const callout of callouts) {
          expect(obstacles.filter((rect) => rect !== callout && hasOverlap(rect, callout))).toEqual([]);
        }
      }),
    );
  });

  it('opens the first five when more would fit', () => {
    const pins = Array.from({ length: 7 }, (_, index) => createPin(100 + index * 200, 300, index));
    expect([...selectOpenCallouts(pins, { width: 2000, height: 400 }).keys()]).toEqual([
      '0',
      '1',
      '2',
      '3',
      '4',
    ]);
  });

  it('keeps a callout closed when it would cross the edge of the area', () => {
    expect(selectOpenCallouts([createPin(50, 300)], { width: 400, height: 400 }).size).toBe(0);
  });

  it.each([
    { y: 300, expectedLineCount: 2 },
    { y: 115, expectedLineCount: 0 },
  ])('opens the first candidate that fits above a pin at y $y', ({ y, expectedLineCount }) => {
    const pin = createPin(200, y);
    const titleOnlyPin = { ...pin, text: { ...pin.text, details: [] } };
    const openCallouts = selectOpenCallouts([pin, titleOnlyPin], { width: 400, height: 400 });
    expect(openCallouts.get('0')?.details).toHaveLength(expectedLineCount);
  });
});

describe('keepMountOrder', () => {
  it('keeps the order of mounted keys and appends new keys', () => {
    expect(keepMountOrder(['a', 'b', 'c'], ['d', 'c', 'a'])).toEqual(['a', 'c', 'd']);
  });
});
