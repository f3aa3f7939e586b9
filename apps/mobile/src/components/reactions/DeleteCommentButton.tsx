import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { ask } from '@/stores/overlays';

export function DeleteCommentButton({
  authorName,
  onConfirm,
}: {
  authorName: string;
  onConfirm: () => void;
}) {
  const { t } = useTranslation(['reactions', 'common']);

  async function handlePress() {
    const isConfirmed = await ask({
      title: t('comments.confirmDelete.title'),
      text: t('comments.confirmDelete.text'),
      confirm: t('common:delete'),
      icon: 'trash',
      destructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon="trash"
      look="bare"
      size={34}
      color="quiet"
      label={t('comments.delete', { name: authorName })}
      onPress={handlePress}
    />
  );
}
