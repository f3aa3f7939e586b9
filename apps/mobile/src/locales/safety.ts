import { defineTexts } from './define-texts';

export const safety = defineTexts({ en: {}, nl: {} });
