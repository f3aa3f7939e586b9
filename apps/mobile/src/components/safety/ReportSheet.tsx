import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { ReportForm, type ReportSubject } from './ReportForm';

/** Open while `subject` is not null. */
export function ReportSheet({ subject, onClose }: { subject: ReportSubject | null; onClose: () => void }) {
  const { t } = useTranslation('safety');
  // The last subject remains rendered during the closing animation.
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject && subject.id !== lastSubject?.id) setLastSubject(subject);

  if (!lastSubject) return null;
  return (
    <Sheet isOpen={subject !== null} onClose={onClose} title={t(`report.titles.${lastSubject.kind}`)}>
      <ReportForm key={lastSubject.id} subject={lastSubject} onSent={onClose} />
    </Sheet>
  );
}
