import type { Person } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelationshipMutation } from '@/components/people/useRelationshipMutation';
import { IconButton, ListRow, RowsCard, Sheet } from '@/components/ui';
import { blockUser } from '@/services/api/safety';
import { ask } from '@/stores/overlays';
import { ReportForm } from './ReportForm';

/** Opens a sheet for reporting or blocking `person`. */
export function PersonOptionsButton({ person, onBlocked }: { person: Person; onBlocked: () => void }) {
  const { t } = useTranslation(['safety', 'people']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const name = person.displayName;
  const blockMutation = useRelationshipMutation(async () => {
    await blockUser(person.id);
    onBlocked();
    return t('block.done', { name });
  });

  function openSheet() {
    setIsReporting(false);
    setIsSheetOpen(true);
  }

  function closeSheet() {
    setIsSheetOpen(false);
  }

  async function confirmBlock() {
    closeSheet();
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
        onPress={openSheet}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={isReporting ? t('report.titles.person') : name}>
        {isReporting ? (
          <ReportForm subject={{ kind: 'person', id: person.id }} onSent={closeSheet} />
        ) : (
          <RowsCard>
            <ListRow
              icon="flag"
              label={t('report.action')}
              detail={t('report.detail')}
              onPress={() => setIsReporting(true)}
            />
            <ListRow
              destructive
              icon="block"
              label={t('block.action')}
              detail={t('block.detail')}
              onPress={confirmBlock}
            />
          </RowsCard>
        )}
      </Sheet>
    </>
  );
}
