import { defineTexts } from './define-texts';

export const identify = defineTexts({ en: {}, nl: {} });
