import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_LIMITS,
  REPORT_REASONS,
  reportFieldsSchema,
  type ReportFields,
  type ReportReason,
  type ReportTargetKind,
} from '@kievit/domain/people';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, Labelled, ListRow, RowsCard, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { errorText } from '@/lib/error-text';
import { sendReport } from '@/services/api/safety';
import { showToast } from '@/stores/overlays';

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
  const [isChoosingReason, setIsChoosingReason] = useState(drafts.get(draftKey)?.reason === undefined);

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

  function selectReason(selectedReason: ReportReason) {
    reason.field.onChange(selectedReason);
    setIsChoosingReason(false);
  }

  // Two steps keep the sheet short enough for the text field and the send button to stay above the keyboard.
  if (isChoosingReason) {
    return (
      <Labelled label={t('report.question')} hint={t('report.anonymous')}>
        <RowsCard>
          {REPORT_REASONS.map((option) => (
            <ListRow
              key={option}
              label={t(`report.reasons.${option}`)}
              onPress={() => selectReason(option)}
            />
          ))}
        </RowsCard>
      </Labelled>
    );
  }
  return (
    <>
      <RowsCard>
        <ListRow
          icon="flag"
          label={t(`report.reasons.${reason.field.value}`)}
          accessibilityHint={t('report.changeReason')}
          end={
            <Text type="label" color="azureText">
              {t('report.changeReason')}
            </Text>
          }
          onPress={() => setIsChoosingReason(true)}
        />
      </RowsCard>
      <Field
        multiline
        label={t('report.details')}
        error={details.fieldState.error && t('report.detailsInvalid')}
        maxLength={REPORT_LIMITS.detailsLength}
        value={details.field.value ?? ''}
        onChangeText={details.field.onChange}
      />
      <Button label={t('report.send')} busy={isPending} onPress={handleSubmit((fields) => mutate(fields))} />
    </>
  );
}
