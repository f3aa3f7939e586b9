import { defineTexts } from './define-texts';

export const radar = defineTexts({ en: {}, nl: {} });
