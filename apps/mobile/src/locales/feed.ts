import { defineTexts } from './define-texts';

export const feed = defineTexts({ en: {}, nl: {} });
