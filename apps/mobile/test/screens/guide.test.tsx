import type { SpeciesMedia } from '@kievit/domain';
import { setAudioModeAsync } from 'expo-audio';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { BUNDLED_CATALOGUE } from '@/lib/catalogue';
import { listAudiblePlayers } from '../support/fake-audio-player';
import { openApp } from '../support/open-app';

const LAPWING = 'vanellus-vanellus';
const SONG: SpeciesMedia = {
  kind: 'sound',
  url: '/media/0/sounds/song.mp3',
  caption: { nl: 'Zang', en: 'Song' },
  author: 'Noor',
  licence: 'CC0 1.0',
  sourceUrl: null,
  edited: false,
  note: '',
};

const openLapwing = () =>
  openApp(`/bird/${LAPWING}`, {
    routes: { [`GET /species/${LAPWING}`]: { ...BUNDLED_CATALOGUE.get(LAPWING), media: [SONG] } },
  });

async function playSong(): Promise<void> {
  await openLapwing();
  fireEvent.press(await screen.findByLabelText('Play sound 1: Song'));
  await screen.findByLabelText('Pause sound 1: Song');
  expect(listAudiblePlayers()).toHaveLength(1);
}

it('plays a sound even when the silent switch is on', async () => {
  await playSong();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it('stops the sound when the app goes to the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  await playSong();
  act(() => {
    for (const [, listener] of addEventListener.mock.calls) listener('background');
  });
  expect(listAudiblePlayers()).toEqual([]);
});

it('stops the sound when another screen is pushed', async () => {
  await playSong();
  act(() => router.push('/bird/parus-major'));
  expect(listAudiblePlayers()).toEqual([]);
});

it('shows a toast when the native player reports an error', async () => {
  await playSong();
  act(() => listAudiblePlayers()[0]?.emitStatus({ playing: false, error: 'Source error' }));
  expect(await screen.findByText('This sound could not be played. Try again.')).toBeOnTheScreen();
});

it("closes the full-screen picture on Android's back button", async () => {
  await openLapwing();
  fireEvent.press(await screen.findByLabelText('Drawing of Northern Lapwing, 1 of 1'));
  fireEvent(screen.getByLabelText('Close'), 'requestClose');
  expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen();
});
