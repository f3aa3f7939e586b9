import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { openSightingForm } from '@/lib/open-sighting-form';
import { colors, space, TOUCH_TARGET } from '@/theme';
import type { RadarData } from './useRadarData';
import type { RadarSettings } from './useRadarSettings';

interface RadarSheetHeaderProps {
  settings: RadarSettings;
  data: RadarData;
  isOpen: boolean;
  onToggle: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

const TAP_SLOP = 8;

export function RadarSheetHeader({ settings, data, isOpen, onToggle, onLayout }: RadarSheetHeaderProps) {
  const { t } = useTranslation(['radar', 'common', 'log']);
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const { mode, radiusKm, locationStatus } = settings;
  const { query, result, isFallback, isAwaitingCenter } = data;
  const isLoading = query.isLoading || (isAwaitingCenter && locationStatus === 'pending');
  const isTruncated = result !== undefined && result.total > result.items.length;
  // Unlike a Pressable, a tap gesture fails as soon as the touch turns into a drag of the sheet.
  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onEnd(onToggle);

  function getTitle(): string {
    if (isFallback && !isLoading) return t('list.cached');
    if (isAwaitingCenter) return t('list.locating');
    return mode === 'nearby' ? t('list.nearby', { radiusKm }) : t('list.nationwide');
  }

  function getSubtitle(): string {
    if (isTruncated) {
      return t('list.truncated', { itemCount: result.items.length, total: result.total });
    }
    if (result && isFallback && !isLoading) return format.age(result.fetchedAt, nowMs);
    return t('list.period');
  }

  return (
    <Row onLayout={onLayout} style={styles.header}>
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={styles.summary}>
          <Row accessible role="heading" aria-live="polite">
            <Text type="section" numberOfLines={1} style={styles.title}>
              {getTitle()}
            </Text>
            {isLoading && <ActivityIndicator aria-label={t('common:loading')} color={colors.azureText} />}
            {!isLoading && result && !isTruncated && (
              <Text type="section" color="azureText">
                {format.number(result.total)}
              </Text>
            )}
          </Row>
          <Text type="caption" color="quiet" numberOfLines={1}>
            {getSubtitle()}
          </Text>
        </View>
      </GestureDetector>
      <Button
        small
        look="outline"
        icon={isOpen ? 'map' : 'list'}
        label={isOpen ? t('list.close') : t('list.open')}
        onPress={onToggle}
      />
      {/* The open sheet covers the floating add button. */}
      {isOpen && (
        <IconButton
          icon="plus"
          look="sky"
          size={TOUCH_TARGET}
          label={t('log:add')}
          onPress={() => openSightingForm()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.margin, paddingRight: space.grid, paddingTop: 1, paddingBottom: 10 },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { flexShrink: 1 },
});
