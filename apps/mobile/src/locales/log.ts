import { defineTexts } from './define-texts';

export const log = defineTexts({ en: {}, nl: {} });
