import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { hasOverlap, TILE_SIZE } from '@/lib/map-geometry';
import { loadBasemap, type Basemap, type BasemapLayer } from './basemap';
import { SHAPE_ZOOM } from './shapes';

/** Tiles overlap by one pixel, which hides the seams at fractional zoom levels. */
const CANVAS_SIZE = TILE_SIZE + 1;
/** Keeps tiles sharp on dense screens and when Leaflet scales them between zoom levels. */
const PIXEL_RATIO = 2;
/** Lines have their styled weight up to this zoom level, and widen above it. */
const BASE_WEIGHT_ZOOM = 11;
const WEIGHT_GROWTH_PER_ZOOM = 1.4;

function applyLayerStyle(
  context: CanvasRenderingContext2D,
  layer: BasemapLayer,
  unitsPerPixel: number,
): void {
  context.globalCompositeOperation = layer.isClippedToLand ? 'source-atop' : 'source-over';
  if (layer.fillColor) context.fillStyle = layer.fillColor;
  if (layer.color) context.strokeStyle = layer.color;
  context.lineWidth = (layer.weight ?? 1) * unitsPerPixel;
  context.setLineDash(layer.dashArray?.split(' ').map((length) => Number(length) * unitsPerPixel) ?? []);
}

function drawTile(context: CanvasRenderingContext2D, basemap: Basemap, { x, y, z: zoom }: Coords): void {
  const scale = 2 ** (zoom - SHAPE_ZOOM);
  const tileRect = {
    x: (x * TILE_SIZE) / scale,
    y: (y * TILE_SIZE) / scale,
    width: CANVAS_SIZE / scale,
    height: CANVAS_SIZE / scale,
  };
  const weightFactor = WEIGHT_GROWTH_PER_ZOOM ** Math.max(0, zoom - BASE_WEIGHT_ZOOM);

  context.canvas.style.background = basemap.background;
  context.scale(scale * PIXEL_RATIO, scale * PIXEL_RATIO);
  context.translate(-tileRect.x, -tileRect.y);
  context.lineJoin = 'round';

  for (const layer of basemap.getLayers(zoom)) {
    if (zoom < (layer.minZoom ?? 0)) continue;
    applyLayerStyle(context, layer, weightFactor / scale);
    for (const { getPath, boundingBox } of layer.shapes) {
      if (!hasOverlap(boundingBox, tileRect)) continue;
      if (layer.fillColor) context.fill(getPath(), 'evenodd');
      else context.stroke(getPath());
    }
  }
}

/** Draws the basemap on canvas tiles. Leaflet's own vector layers would reproject every point on each zoom. */
export class BasemapTiles extends GridLayer {
  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = CANVAS_SIZE * PIXEL_RATIO;
    canvas.style.minWidth = canvas.style.minHeight = `${CANVAS_SIZE}px`;
    void loadBasemap().then((basemap) => {
      const context = canvas.getContext('2d');
      // Leaflet may have discarded the tile while the basemap was loading.
      if (!context || !canvas.isConnected) return;
      drawTile(context, basemap, coords);
      done(undefined, canvas);
    });
    return canvas;
  }
}
