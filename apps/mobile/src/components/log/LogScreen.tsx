import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormPreloader } from '@/components/sighting-form/FormPreloader';
import { Column, Segments } from '@/components/ui';
import { DeferredSearchField } from '@/components/ui/DeferredSearchField';
import { useLifeList } from '@/hooks/useLists';
import { space } from '@/theme';
import { AddSightingButton } from './AddSightingButton';
import { FailedEntriesBanner } from './FailedEntriesBanner';
import { LogBackdrop } from './LogBackdrop';
import { LogHero, useHeroHeight } from './LogHero';
import { SightingsSegment } from './SightingsSegment';
import { SpeciesListSegment } from './SpeciesListSegment';

const SEGMENTS = ['sightings', 'annual', 'life'] as const;
type Segment = (typeof SEGMENTS)[number];

export function LogScreen() {
  const { t } = useTranslation('log');
  const { top } = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  const scrollOffset = useSharedValue(0);
  const [segment, setSegment] = useState<Segment>('sightings');
  const [isPastHero, setIsPastHero] = useState(false);
  const [searchText, setSearchText] = useState('');
  // A search hides the hero, so that its results fit above the keyboard.
  const hasHero = searchText === '';
  const isLogEmpty = useLifeList()?.size === 0;
  const hasSearch = !isLogEmpty || searchText !== '';

  function updateScrollOffset(offset: number): void {
    scrollOffset.set(offset);
    setIsPastHero(offset > heroHeight);
  }

  function selectSegment(newSegment: Segment): void {
    if (newSegment !== segment) updateScrollOffset(0);
    setSegment(newSegment);
  }

  const header = (
    <Column gap={space.grid} style={styles.header}>
      {hasHero && <LogHero hasAddButton={!isPastHero} />}
      <Segments
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
      {hasSearch && (
        <DeferredSearchField
          label={segment === 'sightings' ? t('search') : t('searchList')}
          outline="sky"
          defaultValue={searchText}
          onSearch={setSearchText}
        />
      )}
      <FailedEntriesBanner />
    </Column>
  );
  const segmentProps = {
    header,
    searchText,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateScrollOffset(nativeEvent.contentOffset.y),
  };

  return (
    <View style={[styles.fill, { paddingTop: top }]}>
      <LogBackdrop scrollOffset={scrollOffset} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {segment === 'sightings' ? (
          <SightingsSegment {...segmentProps} />
        ) : (
          <SpeciesListSegment key={segment} kind={segment} {...segmentProps} />
        )}
      </KeyboardAvoidingView>
      {(isPastHero || !hasHero) && <AddSightingButton toastOffset={128} style={styles.floatingButton} />}
      <FormPreloader />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: space.gap / 2, paddingVertical: space.gap },
  floatingButton: { position: 'absolute', right: space.gutter, bottom: space.gutter },
});
