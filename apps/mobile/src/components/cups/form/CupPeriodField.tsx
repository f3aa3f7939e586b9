import { amsterdamDay } from '@kievit/domain';
import { CUP_YEARS, getPresetPeriod, hasCupEnded, PERIOD_PRESETS, type CupPeriod } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, DateTimeField, Labelled, Row } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

interface CupPeriodFieldProps {
  value: CupPeriod;
  isInvalid: boolean;
  onChange: (period: CupPeriod) => void;
}

export function CupPeriodField({ value: { startDate, endDate }, isInvalid, onChange }: CupPeriodFieldProps) {
  const { t } = useTranslation('cups');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const hasStarted = startDate <= amsterdamDay(nowMs);

  function formatError(): string {
    if (endDate < startDate) return t('form.endBeforeStart');
    return hasCupEnded(endDate, nowMs) ? t('errors.end_in_past') : t('form.yearError', CUP_YEARS);
  }

  function handleStartDateChange(newStartDate: string) {
    onChange({ startDate: newStartDate, endDate: endDate < newStartDate ? newStartDate : endDate });
  }

  return (
    <Labelled
      label={t('form.period')}
      error={isInvalid ? formatError() : undefined}
      hint={hasStarted ? t('form.startedHint', { date: format.shortDate(startDate) }) : undefined}
    >
      <Row wrap gap={6} role="radiogroup" aria-label={t('form.period')}>
        {PERIOD_PRESETS.map((preset) => {
          const period = getPresetPeriod(preset, nowMs);
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`form.presets.${preset}`)}
              selected={period.startDate === startDate && period.endDate === endDate}
              onPress={() => onChange(period)}
            />
          );
        })}
      </Row>
      <Row wrap gap={10}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            isInvalid={isInvalid}
            label={t('form.startDate')}
            value={startDate}
            onChange={handleStartDateChange}
          />
        </View>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            isInvalid={isInvalid}
            label={t('form.endDate')}
            value={endDate}
            onChange={(newEndDate) => onChange({ startDate, endDate: newEndDate })}
          />
        </View>
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 155 } });
