import { defineTexts } from './define-texts';

export const imports = defineTexts({ en: {}, nl: {} });
