import type { Language } from '../contracts/common.ts';
import type { NotificationKind } from './contracts.ts';

export interface NotificationText {
  /** Names the kind in a word or two. */
  label: string;
  title: string;
  detail: string;
}

export interface TextValues {
  actor: string;
  secondActor: string;
  actorCount: number;
  species: string;
  placeAndTime: string;
  comment: string;
  cup: string;
}

interface Translation {
  /** Replaces the name of an actor who has no display name. */
  unnamedActor: string;
  today: string;
  yesterday: string;
  formatDaysAgo: (dayCount: number) => string;
  buildTexts: (values: TextValues) => Record<NotificationKind, NotificationText>;
}

function formatLikers({ actor, secondActor, actorCount }: TextValues, and: string, others: string): string {
  if (actorCount <= 1) return actor;
  return actorCount === 2 ? `${actor} ${and} ${secondActor}` : `${actor} ${and} ${actorCount - 1} ${others}`;
}

function buildEnglishTexts(values: TextValues): Record<NotificationKind, NotificationText> {
  const { actor, actorCount, species, placeAndTime, comment, cup } = values;
  return {
    wish: { label: 'Wish bird', title: `${species} spotted`, detail: placeAndTime },
    rareNearby: { label: 'Rare nearby', title: `${species} near home`, detail: placeAndTime },
    friendRequest: {
      label: 'Friend request',
      title: `${actor} wants to be your friend`,
      detail: 'Accept to follow each other’s sightings.',
    },
    friendAccepted: {
      label: 'New friend',
      title: `${actor} accepted your request`,
      detail: 'See which birds you have in common.',
    },
    like: {
      label: 'Like',
      title: `${formatLikers(values, 'and', 'others')} ${actorCount > 1 ? 'like' : 'likes'} your ${species}`,
      detail: placeAndTime,
    },
    comment: { label: 'Comment', title: `${actor} commented on the ${species}`, detail: comment },
    friendLifer: { label: 'Lifer', title: `${actor} has a lifer: ${species}`, detail: placeAndTime },
    friendRarity: { label: 'Rarity', title: `${actor} saw a rarity: ${species}`, detail: placeAndTime },
    cupInvite: { label: 'Cup', title: `${actor} invites you to ${cup}`, detail: 'Will you join in?' },
    cupFinished: { label: 'Final score', title: `${cup} has finished`, detail: 'See who won.' },
  };
}

function buildDutchTexts(values: TextValues): Record<NotificationKind, NotificationText> {
  const { actor, actorCount, species, placeAndTime, comment, cup } = values;
  return {
    wish: { label: 'Wensvogel', title: `${species} gezien`, detail: placeAndTime },
    rareNearby: { label: 'Zeldzaam dichtbij', title: `${species} bij jou in de buurt`, detail: placeAndTime },
    friendRequest: {
      label: 'Verzoek',
      title: `${actor} wil vrienden worden`,
      detail: 'Accepteer om elkaars waarnemingen te volgen.',
    },
    friendAccepted: {
      label: 'Nieuwe vriend',
      title: `${actor} heeft je verzoek geaccepteerd`,
      detail: 'Bekijk welke soorten jullie allebei zagen.',
    },
    like: {
      label: 'Like',
      title: `${formatLikers(values, 'en', 'anderen')} ${actorCount > 1 ? 'vinden' : 'vindt'} je ${species} leuk`,
      detail: placeAndTime,
    },
    comment: { label: 'Reactie', title: `${actor} reageerde op ${species}`, detail: comment },
    friendLifer: {
      label: 'Lifer',
      title: `${actor} heeft een lifer: ${species}`,
      detail: placeAndTime,
    },
    friendRarity: { label: 'Zeldzaamheid', title: `${actor} zag een ${species}`, detail: placeAndTime },
    cupInvite: { label: 'Cup', title: `${actor} nodigt je uit voor ${cup}`, detail: 'Doe je mee?' },
    cupFinished: {
      label: 'Eindstand',
      title: `${cup} is afgelopen`,
      detail: 'Bekijk wie er heeft gewonnen.',
    },
  };
}

/** These texts are here and not in the app's locales because the server's pushes use them too. */
export const TRANSLATIONS: Record<Language, Translation> = {
  en: {
    unnamedActor: 'Someone',
    today: 'today at',
    yesterday: 'yesterday at',
    formatDaysAgo: (dayCount) => `${dayCount} days ago`,
    buildTexts: buildEnglishTexts,
  },
  nl: {
    unnamedActor: 'Iemand',
    today: 'vandaag om',
    yesterday: 'gisteren om',
    formatDaysAgo: (dayCount) => `${dayCount} dagen geleden`,
    buildTexts: buildDutchTexts,
  },
};
