import type { Language } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/lib/format';

// Intl formatters are slow to make, and every row of a list asks for them.
const formats: Partial<Record<Language, Format>> = {};

export function useFormat(): Format {
  const language = useTranslation().i18n.language as Language;
  return formatIn(language);
}

function formatIn(language: Language): Format {
  return (formats[language] ??= createFormat(language));
}
