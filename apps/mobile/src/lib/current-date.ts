import { amsterdamYear } from '@kievit/domain';

/** The calendar year in Amsterdam. Components call `useCurrentYear` instead. */
export const getCurrentYear = () => amsterdamYear(Date.now());
