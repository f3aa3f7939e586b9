import type { Cup } from '@kievit/domain/cups';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, shownData } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { goBack } from '@/lib/navigation';
import { useCup } from '../cup-queries';
import { InvitationButtons } from '../InvitationButtons';
import { CupContent } from './CupContent';
import { CupOptionsButton } from './CupOptionsButton';
import { InviteFriendsButton } from './InviteFriendsButton';

export function CupScreen() {
  const { t } = useTranslation('cups');
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const me = useMe();
  const query = useCup(id);
  const cup = shownData(query);

  function closeScreen() {
    // The user may have navigated away while the request was pending.
    if (navigation.isFocused()) goBack();
  }

  function renderFooter(openCup: Cup) {
    if (openCup.memberStatus === 'invited')
      return <InvitationButtons cup={openCup} onDeclined={closeScreen} />;
    return openCup.ownerId === me.id ? <InviteFriendsButton cup={openCup} /> : null;
  }

  if (!cup) {
    return (
      <Screen title={t('cup')} wash="sand">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const isOpen = cup.status !== 'finished';
  return (
    <Screen
      list
      title={cup.name}
      wash="sand"
      action={isOpen && cup.memberStatus === 'joined' && <CupOptionsButton cup={cup} onExit={closeScreen} />}
      footer={isOpen && renderFooter(cup)}
    >
      <CupContent cup={cup} cupQuery={query} />
    </Screen>
  );
}
