import type { Language } from '@kievit/domain';
import { createContext, use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/lib/format';
import { useCurrentDay } from './useClock';

const FormatContext = createContext<Format | null>(null);

/** One `Format` for the whole app, since Intl formatters are slow to create and every row of a list uses them. */
export function FormatProvider({ children }: PropsWithChildren) {
  const language = useTranslation().i18n.language as Language;
  const today = useCurrentDay();
  return <FormatContext value={createFormat(language, today)}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat was called outside FormatProvider');
  return format;
}
