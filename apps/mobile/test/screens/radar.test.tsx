import type { RadarItem } from '@kievit/domain';
import { Image } from 'expo-image';
import { getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObjectCoords } from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import MapView, { Marker } from 'react-native-maps';
import { useLocation } from '@/services/location';
import { queryClient } from '@/services/query-client';
import { advanceTimers } from '../support/actions';
import { mockAnimateToRegion, mockRedraw } from '../support/fake-maps';
import { fakeServer } from '../support/fake-server';
import { openApp } from '../support/open-app';
import { createRadarItem, RADAR_CENTER } from '../support/radar-data';

jest.mock('react-native-maps', () => jest.requireActual<object>('../support/fake-maps'));

// Reanimated's own Jest mock omits useReducedMotion.
Object.assign(jest.requireMock<object>('react-native-reanimated'), { useReducedMotion: () => false });

const { NativeMap } = jest.requireActual<typeof import('@/platform/native/NativeMap')>(
  '@/platform/native/NativeMap',
);

const MERLIN = createRadarItem({ photoId: '44444444-4444-4444-8444-444444444444' });
const FALCON = createRadarItem({
  id: '33333333-3333-4333-8333-333333333333',
  speciesId: 'falco-vespertinus',
  lat: 52.03,
});

function createResponse(items: RadarItem[]) {
  return { items, total: items.length, fetchedAt: new Date().toISOString() };
}

async function openRadar() {
  await openApp('/', { routes: { 'GET /radar': createResponse([MERLIN]) }, parts: { Map: NativeMap } });
  await screen.findByText('Within 10 km');
}

/** Sends the events of a native map that has been laid out and is ready. */
async function startMap() {
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 780 } } };
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'layout', layoutEvent);
  fireEvent(screen.UNSAFE_getByType(MapView), 'layout', layoutEvent);
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  await screen.findByLabelText(/Merlin/);
}

beforeEach(() => jest.clearAllMocks());

it('defers the camera move until the native map is ready', async () => {
  await openRadar();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  await startMap();
  expect(mockAnimateToRegion.mock.lastCall).toHaveProperty('0.latitude', expect.closeTo(RADAR_CENTER.lat));
});

it('redraws a marker when its photo has loaded', async () => {
  await openRadar();
  await startMap();
  await advanceTimers(1000);
  mockRedraw.mockClear();

  fireEvent(screen.UNSAFE_getByType(Image), 'loadEnd');
  await waitFor(() => expect(mockRedraw).toHaveBeenCalledTimes(1));
});

it('mounts a new marker after the existing ones, whatever its priority', async () => {
  await openRadar();
  await startMap();
  fakeServer.routes['GET /radar'] = createResponse([FALCON, MERLIN]);
  await act(() => queryClient.invalidateQueries({ queryKey: ['radar'] }));
  await screen.findByLabelText(/Red-footed Falcon/);
  expect(screen.UNSAFE_getAllByType(Marker).at(-1)).toHaveProperty('props.identifier', FALCON.id);
});

it('loads the radar around the last known position while the GPS has no fix', async () => {
  const coords = { latitude: 53.2, longitude: 5.8, accuracy: 30 } as LocationObjectCoords;
  jest.mocked(getLastKnownPositionAsync).mockResolvedValueOnce({ coords, timestamp: Date.now() });
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('No fix'));
  useLocation.setState(useLocation.getInitialState());
  await openRadar();
  const requestParams = fakeServer.requests.map(({ params }) => params);
  expect(requestParams).toContainEqual(expect.objectContaining({ lat: 53.2, lng: 5.8, radiusKm: 10 }));
});
