import type { Person } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelationshipMutation } from '@/components/people/useRelationshipMutation';
import { IconButton, ListRow, RowsCard, Sheet } from '@/components/ui';
import { blockUser } from '@/services/api/safety';
import { ask } from '@/stores/overlays';
import { ReportSheet } from './ReportSheet';

/** Opens a sheet for reporting or blocking `person`. */
export function PersonOptionsButton({ person, onBlocked }: { person: Person; onBlocked: () => void }) {
  const { t } = useTranslation(['safety', 'people']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const name = person.displayName;
  const blockMutation = useRelationshipMutation(async () => {
    await blockUser(person.id);
    onBlocked();
    return t('block.done', { name });
  });

  async function confirmBlock() {
    setIsMenuOpen(false);
    const isConfirmed = await ask({
      title: t('block.title', { name }),
      text: t('block.text'),
      confirm: t('block.action'),
      icon: 'block',
      destructive: true,
    });
    if (isConfirmed) blockMutation.mutate();
  }

  return (
    <>
      <IconButton
        icon="more"
        label={t('people:profile.options')}
        disabled={blockMutation.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={name}>
        <RowsCard>
          <ListRow
            icon="flag"
            label={t('report.action')}
            detail={t('report.detail')}
            onPress={() => setIsReportOpen(true)}
          />
          <ListRow
            destructive
            icon="block"
            label={t('block.action')}
            detail={t('block.detail')}
            onPress={confirmBlock}
          />
        </RowsCard>
        <ReportSheet
          subject={isReportOpen ? { kind: 'person', id: person.id } : null}
          onClose={() => setIsReportOpen(false)}
        />
      </Sheet>
    </>
  );
}
