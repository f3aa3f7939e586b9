import { defineTexts } from './define-texts';

export const cups = defineTexts({ en: {}, nl: {} });
