import { toAmsterdam, type Person } from '@kievit/domain';
import {
  countDaysUntil,
  getTimeLeft,
  type CupPeriod,
  type CupSummary,
  type CupType,
} from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

const NO_BREAK_SPACE = '\u00a0';

/** Formatters for the texts that several cup screens share. */
export function useCupTexts() {
  const { t } = useTranslation(['cups', 'common']);
  const format = useFormat();
  const me = useMe();

  const formatUnit = (type: CupType, score: number) => t(`unit.${type}`, { count: score });

  const formatScore = (type: CupType, score: number) => `${format.number(score)} ${formatUnit(type, score)}`;

  function formatMemberName(person: Person | null): string {
    if (!person) return t('anonymous');
    return person.id === me.id ? t('common:you') : person.displayName;
  }

  function formatPeriod({ startDate, endDate }: CupPeriod): string {
    if (startDate === endDate) return format.shortDate(startDate);
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    const start = isSameMonth ? toAmsterdam(startDate).day : format.shortDate(startDate, Date.parse(endDate));
    return `${start} – ${format.shortDate(endDate)}`;
  }

  const formatTypeAndPeriod = (cup: CupSummary) =>
    `${t(`types.${cup.type}.name`)} · ${formatPeriod(cup).replaceAll(' ', NO_BREAK_SPACE)}`;

  /** Also compares the dates with `nowMs`, because a cached `status` can be out of date. */
  function formatCountdown({ status, startDate, endDate }: CupSummary, nowMs: number): string {
    const timeLeft = getTimeLeft(endDate, nowMs);
    if (status === 'finished' || !timeLeft) return t('time.finished');
    const daysUntilStart = countDaysUntil(startDate, nowMs);
    if (daysUntilStart > 1) return t('time.startsIn', { count: daysUntilStart });
    if (daysUntilStart === 1) return t('time.startsTomorrow');
    return t(`time.${timeLeft.unit}`, { count: timeLeft.count });
  }

  const formatInvitation = ({ owner }: CupSummary) =>
    owner ? t('invitation.from', { name: owner.displayName }) : t('invitation.withoutSender');

  /** The accessibility label of a card that opens `cup`. */
  function formatCardLabel(cup: CupSummary, nowMs: number): string {
    const parts = [cup.name, formatCountdown(cup, nowMs)];
    if (!cup.ownResult) parts.push(formatInvitation(cup));
    else if (cup.status !== 'upcoming')
      parts.push(t('ownRank', { rank: cup.ownResult.rank, total: cup.memberCount }));
    return parts.join(', ');
  }

  return {
    formatUnit,
    formatScore,
    formatMemberName,
    formatTypeAndPeriod,
    formatCountdown,
    formatInvitation,
    formatCardLabel,
  };
}
