import { defineTexts } from './define-texts';

export const guide = defineTexts({ en: {}, nl: {} });
