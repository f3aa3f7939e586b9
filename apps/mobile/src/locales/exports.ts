import { defineTexts } from './define-texts';

export const exports = defineTexts({ en: {}, nl: {} });
