import { amsterdamYear, toAmsterdam } from '@kievit/domain';

/** The calendar year in Amsterdam. */
export const getCurrentYear = () => amsterdamYear(Date.now());

/** The month in Amsterdam, from 1 to 12. */
export const getCurrentMonth = () => toAmsterdam(Date.now()).month;
