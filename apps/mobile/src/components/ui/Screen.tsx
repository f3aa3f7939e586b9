import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenOpening } from '@/hooks/useScreenOpening';
import { goBack } from '@/lib/navigation';
import { colors, space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Wash, type WashProps } from './Wash';

interface HeaderProps {
  title?: string;
  /** A form closes with a cross; any other screen goes back with an arrow. */
  leave?: 'back' | 'close';
  onLeave?: () => void;
  action?: ReactNode;
}

export function Header({ title, leave = 'back', onLeave = goBack, action }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon={leave} label={t(leave)} onPress={onLeave} />
      <Text
        type="section"
        role={title ? 'heading' : undefined}
        centered
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <Row gap={0} justify="flex-end" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

/** Disabled while preloaded, because another screen's keyboard would resize the hidden list in every frame. */
function KeyboardAvoidingArea({ children }: PropsWithChildren) {
  const { isPreloaded } = useScreenOpening();
  return (
    <KeyboardAvoidingView enabled={!isPreloaded} behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends HeaderProps {
  ground?: 'page' | 'card';
  wash?: WashProps['tint'];
  /** Set when the content is a list that scrolls by itself. It then gets no margins. */
  list?: boolean;
  /** Pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The height of the tallest footer, a row of chips above a button, plus a margin for the focused input. */
const FOOTER_CLEARANCE = 140;

/** The frame of a screen above the tabs: it clears the insets and the keyboard. Without a title it has no header. */
export function Screen({
  ground = 'page',
  wash,
  list,
  footer,
  scrollRef,
  children,
  ...header
}: PropsWithChildren<ScreenProps>) {
  const { top, bottom } = useSafeAreaInsets();
  const fill = { backgroundColor: colors[ground] };
  const pinned = footer ? <View style={[styles.footer, fill]}>{footer}</View> : null;
  return (
    <View style={[styles.fill, fill, { paddingTop: top, paddingBottom: bottom }]}>
      {wash && <Wash tint={wash} ground={ground} />}
      {header.title !== undefined && <Header {...header} />}
      {list ? (
        <KeyboardAvoidingArea>
          <View style={styles.fill}>{children}</View>
          {pinned}
        </KeyboardAvoidingArea>
      ) : (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={0}
            bottomOffset={FOOTER_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottom }}>{pinned}</KeyboardStickyView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 68, paddingHorizontal: space.gutter - 2 },
  action: { minWidth: TOUCH_TARGET },
  content: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.gutter, paddingBottom: space.margin },
  footer: { gap: 4, paddingHorizontal: space.gutter, paddingTop: 8, paddingBottom: 12 },
});
