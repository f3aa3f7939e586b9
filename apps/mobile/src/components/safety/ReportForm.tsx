import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_LIMITS,
  REPORT_REASONS,
  reportFieldsSchema,
  type ReportFields,
  type ReportTargetKind,
} from '@kievit/domain/people';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Labelled, ListRow, RowsCard } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { errorText } from '@/lib/error-text';
import { sendReport } from '@/services/api/safety';
import { showToast } from '@/stores/overlays';
import { colors, radius } from '@/theme';

export interface ReportSubject {
  kind: ReportTargetKind;
  id: string;
}

/** Unsent input by user and subject. A drag closes the sheet without confirmation, which must not lose the text. */
const drafts = new Map<string, Partial<ReportFields>>();

export function ReportForm({ subject, onSent }: { subject: ReportSubject; onSent: () => void }) {
  const { t } = useTranslation('safety');
  const draftKey = `${useMe().id}/${subject.id}`;
  const { control, handleSubmit, subscribe } = useForm<ReportFields>({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: drafts.get(draftKey),
  });
  const reason = useController({ control, name: 'reason' });
  const details = useController({ control, name: 'details' });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(draftKey, values) }),
    [subscribe, draftKey],
  );

  const { mutate, isPending } = useMutation({
    mutationFn: (fields: ReportFields) =>
      sendReport({ ...fields, targetKind: subject.kind, targetId: subject.id }),
    onSuccess: () => {
      drafts.delete(draftKey);
      showToast({ text: t('report.sent') });
      onSent();
    },
    onError: (error) =>
      showToast({ text: errorText(error, t('report.errors', { returnObjects: true })), tone: 'error' }),
    meta: { showsOwnError: true },
  });

  return (
    <>
      <Labelled label={t('report.question')} error={reason.fieldState.error && t('report.reasonRequired')}>
        <RowsCard role="radiogroup" aria-label={t('report.question')}>
          {REPORT_REASONS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === reason.field.value}
              label={t(`report.reasons.${option}`)}
              end={<View style={[styles.radio, option === reason.field.value && styles.checkedRadio]} />}
              onPress={() => reason.field.onChange(option)}
              style={styles.option}
            />
          ))}
        </RowsCard>
      </Labelled>
      <Field
        multiline
        label={t('report.details')}
        hint={t('report.anonymous')}
        error={details.fieldState.error && t('report.detailsInvalid')}
        maxLength={REPORT_LIMITS.detailsLength}
        value={details.field.value ?? ''}
        onChangeText={details.field.onChange}
      />
      <Button
        icon="flag"
        label={t('report.send')}
        busy={isPending}
        onPress={handleSubmit((fields) => mutate(fields))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 46 },
  radio: { width: 22, height: 22, borderWidth: 2, borderColor: colors.outline, borderRadius: radius.pill },
  checkedRadio: { borderWidth: 7, borderColor: colors.azureText },
});
