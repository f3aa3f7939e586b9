import { defineTexts } from './define-texts';

export const inbox = defineTexts({ en: {}, nl: {} });
