import { defineTexts } from './define-texts';

export const alerts = defineTexts({ en: {}, nl: {} });
