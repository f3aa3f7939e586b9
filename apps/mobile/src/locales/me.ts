import { defineTexts } from './define-texts';

export const me = defineTexts({ en: {}, nl: {} });
