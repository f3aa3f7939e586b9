import { defineTexts } from './define-texts';

export const inbox = defineTexts({
  en: {
    title: 'Inbox',
    settings: 'Notification settings',
    unread: 'New',
    empty: {
      title: 'All quiet',
      text: 'Wish birds that turn up, friend requests, likes and comments land here.',
      action: 'Choose wish birds',
    },
  },
  nl: {
    title: 'Inbox',
    settings: 'Meldingen instellen',
    unread: 'Nieuw',
    empty: {
      title: 'Alles is rustig',
      text: 'Wensvogels die opduiken, vriendschapsverzoeken, likes en reacties komen hier binnen.',
      action: 'Kies wensvogels',
    },
  },
});
