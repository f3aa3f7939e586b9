import { defineTexts } from './define-texts';

export const passkeys = defineTexts({ en: {}, nl: {} });
