import { defineTexts } from './define-texts';

export const people = defineTexts({ en: {}, nl: {} });
