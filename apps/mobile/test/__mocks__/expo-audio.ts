/** Replaces the native module in every screen test. Like the real hook, a new source releases the old player. */
import { useEvent } from 'expo';
import { useEffect, useMemo } from 'react';
import { FakeAudioPlayer } from '../support/fake-audio-player';

export const setAudioModeAsync = jest.fn(() => Promise.resolve());

export function useAudioPlayer(source: string | null) {
  const player = useMemo(() => new FakeAudioPlayer(source), [source]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const useAudioPlayerStatus = (player: FakeAudioPlayer) =>
  useEvent(player, 'playbackStatusUpdate', player.status);
