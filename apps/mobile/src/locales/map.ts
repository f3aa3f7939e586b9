import { defineTexts } from './define-texts';

export const map = defineTexts({ en: {}, nl: {} });
