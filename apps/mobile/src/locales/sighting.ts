import { defineTexts } from './define-texts';

export const sighting = defineTexts({ en: {}, nl: {} });
