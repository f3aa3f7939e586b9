import type { CupSummary } from '@kievit/domain/cups';

export const CUP_SECTIONS = ['invited', 'active', 'upcoming', 'finished'] as const;
export type CupSection = (typeof CUP_SECTIONS)[number];

/** Orders each section by its next deadline. Finished cups keep the server's order, latest first. */
export function groupCups(cups: CupSummary[]): Record<CupSection, CupSummary[]> {
  const filterSection = (section: CupSection) =>
    cups.filter(({ memberStatus, status }) => (memberStatus === 'invited' ? 'invited' : status) === section);
  const compareStartDates = (a: CupSummary, b: CupSummary) => a.startDate.localeCompare(b.startDate);
  return {
    invited: filterSection('invited').sort(compareStartDates),
    active: filterSection('active').sort((a, b) => a.endDate.localeCompare(b.endDate)),
    upcoming: filterSection('upcoming').sort(compareStartDates),
    finished: filterSection('finished'),
  };
}
