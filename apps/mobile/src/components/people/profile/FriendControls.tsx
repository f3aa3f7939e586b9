import type { Person } from '@kievit/domain';
import type { FriendPreferences } from '@kievit/domain/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, RowsCard, Sheet } from '@/components/ui';
import { removeFriend } from '@/services/api/friends';
import { ask } from '@/stores/overlays';
import { TOUCH_TARGET } from '@/theme';
import { useRelationshipMutation } from '../useRelationshipMutation';
import { PreferenceSwitch } from './PreferenceSwitch';

export function FriendControls({ friend, preferences }: { friend: Person; preferences: FriendPreferences }) {
  const { t } = useTranslation('people');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = friend.displayName;
  const unfriendMutation = useRelationshipMutation(async () => {
    await removeFriend(friend.id);
    return t('toasts.unfriended', { name });
  });

  async function confirmUnfriend() {
    const isConfirmed = await ask({
      title: t('unfriendDialog.title', { name }),
      text: t('unfriendDialog.text'),
      confirm: t('actions.unfriend'),
      icon: 'removePerson',
      destructive: true,
    });
    if (isConfirmed) unfriendMutation.mutate();
  }

  return (
    <>
      <Row>
        <Button
          small
          look="outline"
          icon={preferences.muted ? 'bellOff' : 'bell'}
          label={t('preferences.title')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
        <IconButton
          icon="removePerson"
          size={TOUCH_TARGET}
          label={t('actions.unfriend')}
          disabled={unfriendMutation.isPending}
          onPress={confirmUnfriend}
        />
      </Row>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('preferences.title')}>
        <RowsCard>
          <PreferenceSwitch
            friendId={friend.id}
            preference="highlights"
            savedValue={preferences.highlights}
            icon="sparkle"
            label={t('preferences.highlights')}
            detail={t('preferences.highlightsDetail')}
          />
          <PreferenceSwitch
            friendId={friend.id}
            preference="muted"
            savedValue={preferences.muted}
            icon="bellOff"
            iconFill="mist"
            label={t('preferences.mute')}
            detail={t('preferences.muteDetail')}
          />
        </RowsCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
