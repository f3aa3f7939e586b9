import { defineTexts } from './define-texts';

export const reactions = defineTexts({ en: {}, nl: {} });
