import { defineTexts } from './define-texts';
import { importsEn } from './imports.en';
import { importsNl } from './imports.nl';

export const imports = defineTexts({ en: importsEn, nl: importsNl });
