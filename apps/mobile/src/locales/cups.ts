import { cupsEn } from './cups.en';
import { cupsNl } from './cups.nl';
import { defineTexts } from './define-texts';

export const cups = defineTexts({ en: cupsEn, nl: cupsNl });
