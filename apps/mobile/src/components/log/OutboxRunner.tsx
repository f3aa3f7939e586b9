import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useNearbySpecies } from '@/components/sighting-form/useNearbySpecies';
import { useVisibilityPreference } from '@/components/sighting-form/useVisibilityPreference';
import { i18n } from '@/locales';
import { logQuery } from '@/services/logbook-cache';
import { useOutbox } from '@/services/outbox';
import { showToast } from '@/stores/overlays';

/** Runs the outbox for as long as the account is signed in. */
export function OutboxRunner() {
  const outbox = useOutbox();

  // Loaded up front, so that the Log tab and the form open at once, and offline even on their first use.
  useInfiniteQuery(logQuery);
  useNearbySpecies();
  useVisibilityPreference();

  useEffect(() => {
    outbox.openQueue().catch(() => showToast({ text: i18n.t('log:outbox.unreadable'), tone: 'error' }));
    // Timers stop in the background, so a delayed entry would stay unsent until the app is resumed.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') outbox.flushQueue();
    });
    return () => {
      subscription.remove();
      outbox.closeQueue();
    };
  }, [outbox]);

  return null;
}
