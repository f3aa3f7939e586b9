import type { Person } from '@kievit/domain';
import { MAX_INVITEE_COUNT } from '@kievit/domain/cups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/people/AvatarStack';
import { Button, fieldOutline, Icon, Labelled, Text, Touchable } from '@/components/ui';
import { InviteeSheet } from '../InviteeSheet';

export function InviteesField({
  invitees,
  onChange,
}: {
  invitees: Person[];
  onChange: (inviteeIds: string[]) => void;
}) {
  const { t } = useTranslation(['cups', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasInvitees = invitees.length > 0;
  const names = invitees.map(({ displayName }) => displayName).join(', ');
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Labelled
      label={t('form.invitees')}
      aside={hasInvitees ? t('memberCount', { count: invitees.length }) : undefined}
      hint={hasInvitees ? undefined : t('form.inviteLater')}
    >
      <Touchable
        label={t('form.chooseFriends')}
        accessibilityHint={names}
        onPress={openSheet}
        style={[fieldOutline({ active: hasInvitees }), styles.field]}
      >
        {hasInvitees ? (
          <AvatarStack people={invitees} size={28} />
        ) : (
          <Icon name="addPerson" color="azureText" />
        )}
        <Text numberOfLines={1} style={styles.text}>
          {hasInvitees ? names : t('form.chooseFriends')}
        </Text>
        <Icon name="forward" size={18} color="quiet" />
      </Touchable>
      <InviteeSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        selectedIds={invitees.map(({ id }) => id)}
        maxSelectedCount={MAX_INVITEE_COUNT}
        onChange={onChange}
        confirmButton={<Button label={t('common:done')} onPress={closeSheet} />}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 10, paddingHorizontal: 12 }, text: { flex: 1 } });
