import { appPaths, type Sighting } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Sheet } from '@/components/ui';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { CommentThread } from './CommentThread';
import { LikerList } from './LikerList';
import { buildReactionsQuery } from './reactions-query';

export interface ReactionSheetProps {
  sighting: Sighting;
  content: 'comments' | 'likes';
  isOpen: boolean;
  onClose: () => void;
}

const HEIGHT_FRACTION = { regular: 0.64, expanded: 0.95 };

export function ReactionSheet({ sighting, content, isOpen, onClose }: ReactionSheetProps) {
  const { t } = useTranslation('reactions');
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isShortScreen = useIsShortScreen();
  const isExpanded = isKeyboardVisible || (isShortScreen && content === 'comments');
  // A notification can open another screen, which this modal would otherwise cover.
  const isFocused = useIsFocused();
  const { data: counts } = useQuery({ ...buildReactionsQuery(sighting.id), enabled: isOpen });

  function openProfile(personId: string) {
    onClose();
    router.push(appPaths.person(personId));
  }

  return (
    <Sheet
      isOpen={isOpen && isFocused}
      onClose={onClose}
      title={t(`${content}.title`)}
      count={content === 'comments' ? counts?.commentCount : counts?.likeCount}
      height={isExpanded ? HEIGHT_FRACTION.expanded : HEIGHT_FRACTION.regular}
    >
      {content === 'comments' ? (
        <CommentThread key={sighting.id} sighting={sighting} onPersonPress={openProfile} />
      ) : (
        <LikerList sightingId={sighting.id} onPersonPress={openProfile} />
      )}
    </Sheet>
  );
}
