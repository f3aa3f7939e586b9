import { createContext, use, useEffect, useId, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useOverlays } from '@/stores/overlays';
import { colors, durations, space } from '@/theme';
import { Icon } from '../icons/Icon';
import { RowsCard, SectionHeading } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { DialogUnderlay, OverlayHost } from './OverlayHost';
import type { ChoiceProps } from './Segments';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isOpen: boolean;
  /** Must close the sheet: a drag has already moved it out of view. Keep drafts outside the sheet. */
  onClose: () => void;
  title: string;
  count?: number;
  /** A share of the screen, for content that scrolls by itself. Without it the sheet fits and pads its content. */
  height?: number;
}

const IsParentSheetOpenContext = createContext(true);

/** Stays true for the length of the slide after closing. */
function useIsInView(isOpen: boolean): boolean {
  const [wasOpen, setWasOpen] = useState(isOpen);
  useEffect(() => {
    const timer = setTimeout(
      () => {
        setWasOpen(isOpen);
      },
      isOpen ? 0 : durations.sheet,
    );
    return () => {
      clearTimeout(timer);
    };
  }, [isOpen]);
  return isOpen || wasOpen;
}

function SheetModal({ isOpen, onClose, title, count, height, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hostId = useId();
  const isCovered = useOverlays(({ hosts }) => hosts.slice(0, -1).includes(hostId));
  useCloseOnBlur(onClose, isOpen);

  // The keyboard belongs to an input behind a sheet that opens, or inside one that closes.
  useEffect(() => Keyboard.dismiss(), [isOpen]);

  /** A Modal receives Android's back button instead of BackHandler, so it also has to cancel a dialog. */
  function handleBackPress(): void {
    const { question } = useOverlays.getState();
    if (question) question.answer(false);
    else onClose();
  }

  const header = (
    <View style={styles.header}>
      <SectionHeading
        title={title}
        count={count}
        action={<IconButton icon="close" look="bare" label={t('close')} onPress={onClose} />}
      />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={handleBackPress}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.fill, isOpen && styles.scrim]}>
        <DialogUnderlay>
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={[styles.fill, { minHeight: top + space.margin }]}
            />
            <SheetPanel
              isOpen={isOpen}
              onDragged={(toOpen) => {
                if (!toOpen) onClose();
              }}
              header={header}
              style={{ flexShrink: 1, paddingBottom: bottom, height: height && height * frame.height }}
            >
              {height ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
            </SheetPanel>
          </KeyboardAvoidingView>
        </DialogUnderlay>
        {isOpen && <OverlayHost id={hostId} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A modal sheet. iOS presents one modal per view controller, so a sheet that another opens must be its descendant. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const isInView = useIsInView(props.isOpen);
  // A nested sheet unmounts before its parent does. If iOS dismisses both at once, the parent stays presented.
  const isParentOpen = use(IsParentSheetOpenContext);
  if (!isInView || !isParentOpen) return null;

  return (
    <IsParentSheetOpenContext value={props.isOpen}>
      <SheetModal {...props} />
    </IsParentSheetOpenContext>
  );
}

/** A sheet for choosing one of a few values. It closes on a choice. */
export function ChoiceSheet<Value>({ options, value, onChange, ...sheet }: SheetProps & ChoiceProps<Value>) {
  return (
    <Sheet {...sheet}>
      <RowsCard role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            end={option.value === value ? <Icon name="check" color="azureText" /> : null}
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  header: { paddingLeft: space.margin, paddingRight: space.grid, paddingVertical: 4 },
  content: { gap: 12, paddingHorizontal: space.gutter, paddingBottom: space.margin },
});
