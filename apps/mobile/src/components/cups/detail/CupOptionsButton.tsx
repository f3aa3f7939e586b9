import { cupChangesSchema, type Cup, type CupChanges } from '@kievit/domain/cups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, RowsCard, Sheet } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { updateCup } from '@/services/api/cups';
import { CupNameField } from '../form/CupNameField';
import { useCupMutation } from '../useCupMutation';
import { useCupExit } from './useCupExit';

interface RenameFormProps {
  cupId: string;
  name: string;
  onNameChange: (name: string) => void;
  onSaved: () => void;
}

function RenameForm({ cupId, name, onNameChange, onSaved }: RenameFormProps) {
  const { t } = useTranslation(['cups', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validChanges = cupChangesSchema.safeParse({ name }).data;
  const renameMutation = useCupMutation(async (changes: CupChanges) => {
    await updateCup(cupId, changes);
    onSaved();
    return t('options.renamed');
  });

  function submitName() {
    setIsSubmitted(true);
    if (validChanges) renameMutation.mutate(validChanges);
  }

  return (
    <>
      <CupNameField
        autoFocus
        value={name}
        isInvalid={isSubmitted && !validChanges}
        onChangeText={onNameChange}
        onSubmitEditing={submitName}
      />
      <Button label={t('common:save')} busy={renameMutation.isPending} onPress={submitName} />
    </>
  );
}

/** Opens a sheet for leaving `cup`, and for its organiser also for renaming and deleting it. */
export function CupOptionsButton({ cup, onExit }: { cup: Cup; onExit: () => void }) {
  const { t } = useTranslation('cups');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  // Held outside the sheet, so that dismissing the sheet keeps the typed name.
  const [draftName, setDraftName] = useState<string>();
  const { confirmLeave, confirmDelete, isExiting } = useCupExit(cup, onExit);
  const isOwner = useMe().id === cup.ownerId;
  const hasOtherMembers = cup.memberCount + cup.invitees.length > 1;
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet() {
    setIsRenaming(false);
    setIsSheetOpen(true);
  }

  function closeSheetAndRun(confirmAction: () => Promise<void>) {
    closeSheet();
    return confirmAction();
  }

  return (
    <>
      <IconButton icon="more" label={t('options.label')} disabled={isExiting} onPress={openSheet} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={isRenaming ? t('options.rename') : cup.name}>
        {isRenaming ? (
          <RenameForm
            cupId={cup.id}
            name={draftName ?? cup.name}
            onNameChange={setDraftName}
            onSaved={closeSheet}
          />
        ) : (
          <RowsCard>
            {isOwner && (
              <ListRow icon="edit" label={t('options.rename')} onPress={() => setIsRenaming(true)} />
            )}
            {hasOtherMembers && (
              <ListRow
                icon="signOut"
                label={t('options.leave')}
                onPress={() => closeSheetAndRun(confirmLeave)}
              />
            )}
            {isOwner && (
              <ListRow
                destructive
                icon="trash"
                label={t('options.delete')}
                onPress={() => closeSheetAndRun(confirmDelete)}
              />
            )}
          </RowsCard>
        )}
      </Sheet>
    </>
  );
}
