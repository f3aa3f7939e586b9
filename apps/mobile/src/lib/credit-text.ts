/** The media manifest is in English. Its standard phrases are translated; names and titles stay as given. */
import type { TFunction } from 'i18next';

const FLICKR_NOTE = /^Flickr photo(?: '(.*)')?; sourceUrl is the credits list, original page unknown$/;

export const translateLicence = (licence: string, t: TFunction<'guide'>) =>
  licence === 'Public domain' ? t('credits.publicDomain') : licence;

export function translateAuthor(author: string, t: TFunction<'guide'>): string {
  const phrases = Object.entries(t('credits.authorPhrases', { returnObjects: true }));
  return phrases.reduce((text, [phrase, translation]) => text.replace(phrase, translation), author);
}

export function translateNote(note: string, t: TFunction<'guide'>): string {
  const flickrMatch = FLICKR_NOTE.exec(note);
  if (flickrMatch) {
    const title = flickrMatch[1];
    const photo = title ? t('credits.titledFlickrPhoto', { title }) : t('credits.flickrPhoto');
    return `${photo} ${t('credits.originalPageUnknown')}`;
  }
  const translations = new Map(Object.entries(t('credits.notePhrases', { returnObjects: true })));
  return note
    .split(/([,;] )/)
    .map((phrase) => translations.get(phrase) ?? phrase)
    .join('');
}
