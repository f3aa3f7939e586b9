import { LIMITS } from '@kievit/domain';
import { ImportFileError, type DateOrder, type FileProblem } from '@kievit/domain/imports';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type DateOrderProblem = Extract<FileProblem, { code: 'ambiguousDateOrder' }>;

interface FileProblemCardProps {
  fileName: string;
  error: unknown;
  onSelectDateOrder: (dateOrder: DateOrder) => unknown;
}

const BYTES_PER_MEGABYTE = 1024 * 1024;

function formatProblem(problem: Exclude<FileProblem, DateOrderProblem>, t: TFunction<'imports'>): string {
  switch (problem.code) {
    case 'fileTooLarge':
      return t('problems.fileTooLarge', { megabyteLimit: LIMITS.importBytes / BYTES_PER_MEGABYTE });
    case 'tooManyRows':
      return t('problems.tooManyRows', { rowLimit: LIMITS.importRows });
    case 'noReadableRows': {
      const reason = t(`reasons.${problem.reason}`).toLowerCase();
      const cause = problem.value ? `${reason} (${problem.value})` : reason;
      return t('problems.noReadableRows', { rowNumber: problem.rowNumber, cause });
    }
    default:
      return t(`problems.${problem.code}`, { replace: problem });
  }
}

function DateOrderQuestion({
  problem,
  onSelect,
}: {
  problem: DateOrderProblem;
  onSelect: FileProblemCardProps['onSelectDateOrder'];
}) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  return (
    <Card fill="sand" style={styles.card}>
      <Text type="section" role="alert">
        {t('dateOrder.title', { value: problem.value })}
      </Text>
      <Text>{t('dateOrder.text', { rowNumber: problem.rowNumber })}</Text>
      <Row wrap>
        <Button
          small
          look="outline"
          label={format.date(problem.dayFirstDate)}
          onPress={() => onSelect('dayFirst')}
          style={styles.option}
        />
        <Button
          small
          look="outline"
          label={format.date(problem.monthFirstDate)}
          onPress={() => onSelect('monthFirst')}
          style={styles.option}
        />
      </Row>
    </Card>
  );
}

/** Explains why a file was rejected and how to correct it. */
export function FileProblemCard({ fileName, error, onSelectDateOrder }: FileProblemCardProps) {
  const { t } = useTranslation('imports');
  const problem = error instanceof ImportFileError ? error.problem : undefined;
  if (problem?.code === 'ambiguousDateOrder') {
    return <DateOrderQuestion problem={problem} onSelect={onSelectDateOrder} />;
  }
  return (
    <Card accessible role="alert" fill="blush" style={styles.card}>
      <Row gap={10}>
        <Icon name="warning" color="danger" />
        <Column grow>
          <Text type="strong" color="danger">
            {t('problems.title')}
          </Text>
          {fileName !== '' && (
            <Text type="secondary" color="quiet" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
          )}
        </Column>
      </Row>
      <Text>{problem ? formatProblem(problem, t) : t('problems.unreadable')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 }, option: { flexGrow: 1 } });
