const en = {
  otherLanguage: { code: 'nl', name: 'Nederlands' },
  privacy: 'Privacy',
  terms: 'Terms',
  deleteAccount: 'Delete account',
};

const nl: typeof en = {
  otherLanguage: { code: 'en', name: 'English' },
  privacy: 'Privacy',
  terms: 'Voorwaarden',
  deleteAccount: 'Account verwijderen',
};

export const LAYOUT_TEXTS = { en, nl };
