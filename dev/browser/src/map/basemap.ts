import { NETHERLANDS } from '@kievit/domain';
import { PLACES } from '@kievit/domain/catalogue';
import { API_URL } from '../api-url';
import outlineData from './data/outline.topo.json';
import {
  createGridShapes,
  createLayerShapes,
  createPatchShape,
  type LayerTopology,
  type Shape,
} from './shapes';

/** A subset of Leaflet's path options. A layer has either `fillColor`, or `color` and `weight`. */
export interface LayerStyle {
  id: string;
  fillColor?: string;
  color?: string;
  weight?: number;
  dashArray?: string;
  minZoom?: number;
}

export interface BasemapLayer extends LayerStyle {
  shapes: Shape[];
  /** Draws only over the layers below, and not over the background. */
  isClippedToLand?: boolean;
}

export interface Basemap {
  background: string;
  /** Returns the layers to draw at `zoom`, from bottom to top. */
  getLayers: (zoom: number) => BasemapLayer[];
}

/** The format of basemap/style.json in the content directory. */
interface BasemapStyle {
  background: string;
  detailFromZoom: number;
  overviewWeight: number;
  layers: LayerStyle[];
}

const OUTLINE_COLORS = {
  water: '#b5d7e8',
  neighbours: '#e9e8e2',
  land: '#eff4df',
  nature: '#d9e9c3',
  town: '#ebe2d6',
  grid: '#ffffff80',
};
const INHABITANTS_PER_KM2 = 6000;
const MIN_TOWN_RADIUS_KM = 0.25;
const NATURE_RADIUS_KM = 1;
const GRID_SPACING_KM = 0.25;

async function fetchBasemapFile<Content>(fileName: string): Promise<Content> {
  const response = await fetch(`${API_URL}/dev/basemap/${fileName}`);
  if (!response.ok) throw new Error(`GET /dev/basemap/${fileName} returned ${response.status}`);
  return (await response.json()) as Content;
}

async function fetchContentBasemap(): Promise<Basemap> {
  const style = await fetchBasemapFile<BasemapStyle>('style.json');
  const [overview, detail] = await Promise.all([
    fetchBasemapFile<LayerTopology>('overview.topo.json'),
    fetchBasemapFile<LayerTopology>('detail.topo.json'),
  ]);
  const createLayers = (topology: LayerTopology, weightFactor: number) =>
    style.layers.map((layer) => ({
      ...layer,
      weight: (layer.weight ?? 0) * weightFactor,
      shapes: createLayerShapes(topology, layer.id),
    }));

  let overviewLayers: BasemapLayer[] | undefined;
  let detailLayers: BasemapLayer[] | undefined;
  return {
    background: style.background,
    getLayers: (zoom) =>
      zoom < style.detailFromZoom
        ? (overviewLayers ??= createLayers(overview, style.overviewWeight))
        : (detailLayers ??= createLayers(detail, 1)),
  };
}

/** The bundled coast and lakes, with a patch for each town and nature area of the place list. */
function createOutlineBasemap(): Basemap {
  const outline = outlineData as unknown as LayerTopology;
  const naturePatches = PLACES.filter(
    ({ kind, municipality }) => kind === 'nature' && municipality !== '',
  ).map((area) => createPatchShape(area, NATURE_RADIUS_KM));
  const townPatches = PLACES.filter(({ kind }) => kind === 'town').map((town) => {
    const radiusKm = Math.sqrt(town.population / INHABITANTS_PER_KM2 / Math.PI);
    return createPatchShape(town, Math.max(MIN_TOWN_RADIUS_KM, radiusKm));
  });
  const layers = [
    {
      id: 'neighbours',
      fillColor: OUTLINE_COLORS.neighbours,
      shapes: createLayerShapes(outline, 'neighbours'),
    },
    { id: 'land', fillColor: OUTLINE_COLORS.land, shapes: createLayerShapes(outline, 'land') },
    { id: 'towns', fillColor: OUTLINE_COLORS.town, shapes: townPatches, isClippedToLand: true },
    { id: 'nature', fillColor: OUTLINE_COLORS.nature, shapes: naturePatches, isClippedToLand: true },
    // Close up the outline has no features, so without the grid a drag would show no movement.
    {
      id: 'grid',
      color: OUTLINE_COLORS.grid,
      weight: 0.3,
      minZoom: 12,
      shapes: createGridShapes(NETHERLANDS, GRID_SPACING_KM),
      isClippedToLand: true,
    },
    { id: 'water', fillColor: OUTLINE_COLORS.water, shapes: createLayerShapes(outline, 'water') },
  ];
  return { background: OUTLINE_COLORS.water, getLayers: () => layers };
}

let basemapPromise: Promise<Basemap> | undefined;

/** Loads the content directory's basemap once, or the bundled outline if the server cannot supply it. */
export function loadBasemap(): Promise<Basemap> {
  basemapPromise ??= fetchContentBasemap().catch(createOutlineBasemap);
  return basemapPromise;
}
