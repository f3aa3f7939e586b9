import { onlineManager } from '@tanstack/react-query';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus, type AudioStatus } from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { serverUrl } from '@/services/api/client';
import { showToast } from '@/stores/overlays';

export interface Playback {
  state: 'loading' | 'playing' | 'paused';
  elapsedSeconds: number;
  durationSeconds: number;
}

const UPDATE_INTERVAL_MS = 100;

function toPlayback(status: AudioStatus, playerId: string): Playback {
  // Until a new player emits its first event, `useAudioPlayerStatus` returns the previous player's status.
  if (status.id !== playerId) return { state: 'loading', elapsedSeconds: 0, durationSeconds: 0 };
  const progress = { elapsedSeconds: status.currentTime, durationSeconds: status.duration };
  if (status.playing) return { state: 'playing', ...progress };
  return { state: status.isBuffering || status.currentTime === 0 ? 'loading' : 'paused', ...progress };
}

/**
 * Plays one sound at a time. `useAudioPlayer` releases its native player, which silences it, whenever the
 * source changes or the component unmounts. Stopping is therefore setting `activeUrl` to null.
 */
export function useSoundPlayer() {
  const { t } = useTranslation('guide');
  const [activeUrl, setActiveUrl] = useState<string | null>(null);
  const player = useAudioPlayer(activeUrl && serverUrl(activeUrl), { updateInterval: UPDATE_INTERVAL_MS });
  const playback = toPlayback(useAudioPlayerStatus(player), player.id);

  const handleError = () => {
    setActiveUrl(null);
    showToast({ text: t('sounds.failed'), tone: 'error' });
  };

  useEventListener(player, 'playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) handleError();
    else if (didJustFinish) setActiveUrl(null);
  });

  useEffect(() => {
    if (activeUrl) player.play();
  }, [activeUrl, player]);

  // A screen stays mounted below the next one, and expo-audio would resume by itself after the background.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') setActiveUrl(null);
      });
      return () => {
        subscription.remove();
        setActiveUrl(null);
      };
    }, []),
  );

  const startSound = async (url: string) => {
    if (!onlineManager.isOnline()) {
      showToast({ text: t('sounds.offline'), tone: 'error' });
      return;
    }
    // Without playsInSilentMode, the iPhone's silent switch mutes a sound that the user explicitly started.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    setActiveUrl(url);
  };

  const toggleSound = (url: string) => {
    if (url !== activeUrl) startSound(url).catch(handleError);
    else if (playback.state === 'playing') player.pause();
    else if (playback.state === 'paused') player.play();
    else setActiveUrl(null);
  };

  return { activeUrl, playback, toggleSound };
}
