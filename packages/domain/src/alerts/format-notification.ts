import type { Language } from '../contracts/common.ts';
import { speciesName } from '../contracts/species.ts';
import { amsterdamClock, amsterdamDay, DAY_MS, type Instant } from '../rules/amsterdam-time.ts';
import { isAlertKind, type InboxEntry } from './contracts.ts';
import { TRANSLATIONS, type NotificationText } from './notification-texts.ts';

function formatObservationTime(observedAt: Instant, language: Language, now: Instant): string {
  const { today, yesterday, formatDaysAgo } = TRANSLATIONS[language];
  const dayCount = (Date.parse(amsterdamDay(now)) - Date.parse(amsterdamDay(observedAt))) / DAY_MS;
  if (dayCount > 1) return formatDaysAgo(dayCount);
  return `${dayCount === 1 ? yesterday : today} ${amsterdamClock(observedAt)}`;
}

export function formatNotification(
  entry: InboxEntry,
  language: Language,
  now: Instant = Date.now(),
): NotificationText {
  const time = entry.observedAt && formatObservationTime(entry.observedAt, language, now);
  const { unnamedActor, buildTexts } = TRANSLATIONS[language];
  const [actor = '', secondActor = ''] = entry.actors.map(({ displayName }) => displayName || unnamedActor);
  return buildTexts({
    actor,
    secondActor,
    actorCount: entry.actorCount,
    species: entry.speciesNames ? speciesName(entry.speciesNames, language) : '',
    placeAndTime: [entry.placeName, time].filter(Boolean).join(', '),
    comment: entry.commentText ?? '',
    cup: entry.cupName ?? '',
  })[entry.kind];
}

/** The content of a push, whether the server sends it or the phone raises it from the inbox. */
export function buildPushContent(entry: InboxEntry, language: Language, now?: Instant) {
  const { label, title, detail } = formatNotification(entry, language, now);
  return {
    title,
    body: isAlertKind(entry.kind) ? `${label} · ${detail}` : detail,
    data: { notificationId: entry.id, url: entry.url, kind: entry.kind },
  };
}
