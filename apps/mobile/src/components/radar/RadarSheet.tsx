import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SheetPanel } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { durations } from '@/theme';
import { RadarList } from './RadarList';
import { RadarSheetHeader } from './RadarSheetHeader';
import type { RadarData } from './useRadarData';
import type { RadarSettings } from './useRadarSettings';

interface RadarSheetProps {
  settings: RadarSettings;
  data: RadarData;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** The height of the closed sheet. It grows with the system's text size. */
  peekHeight: number;
  onPeekHeightChange: (peekHeight: number) => void;
}

/** The list sheet. Closed, only its header shows and the list is not mounted. */
export function RadarSheet({
  settings,
  data,
  isOpen,
  onOpenChange,
  peekHeight,
  onPeekHeightChange,
}: RadarSheetProps) {
  const { t } = useTranslation('radar');
  const [isDragging, setIsDragging] = useState(false);
  const isExposed = isOpen || isDragging;
  // Keeps the list mounted until the sheet has finished sliding down.
  const [wasExposed] = useDebounce(isExposed, durations.sheet);

  const isFocused = useIsFocused();
  useBackButton(() => onOpenChange(false), isOpen && isFocused);

  return (
    <SheetPanel
      isOpen={isOpen}
      peek={peekHeight}
      onDragStart={() => setIsDragging(true)}
      onDragged={(shouldOpen) => {
        onOpenChange(shouldOpen);
        setIsDragging(false);
      }}
      header={
        <RadarSheetHeader
          settings={settings}
          data={data}
          isOpen={isOpen}
          onToggle={() => onOpenChange(!isOpen)}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0) onPeekHeightChange(layout.y + layout.height);
          }}
        />
      }
      style={styles.panel}
    >
      <View role="region" aria-label={t('list.label')} style={styles.list}>
        {(isExposed || wasExposed) && <RadarList settings={settings} data={data} />}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: '78%', flexShrink: 1 },
  list: { flex: 1 },
});
