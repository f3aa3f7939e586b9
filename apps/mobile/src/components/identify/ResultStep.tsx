import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BlurredBackdrop } from '@/components/species/BlurredBackdrop';
import { Button, IconButton, Loader, Screen } from '@/components/ui';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { identifyPhoto } from '@/services/api/identify';
import { colors, radius, space } from '@/theme';
import { CandidateList } from './CandidateList';
import { ResultMessage } from './ResultMessage';

const MAX_PREVIEW_HEIGHT = 250;
/** Leaves room for three candidates on an average phone, and for two on a short one. */
const PREVIEW_HEIGHT_FRACTION = { regular: 0.28, shortScreen: 0.18 };

interface ResultStepProps {
  cropUri: string;
  /** Called without `speciesId` when the user wants to search for the species. */
  onFinish: (speciesId?: string) => void;
  onCropAgain: () => void;
  onChangePhoto: () => unknown;
}

export function ResultStep({ cropUri, onFinish, onCropAgain, onChangePhoto }: ResultStepProps) {
  const { t } = useTranslation(['identify', 'common']);
  const heightFraction = PREVIEW_HEIGHT_FRACTION[useIsShortScreen() ? 'shortScreen' : 'regular'];
  const previewHeight = Math.min(MAX_PREVIEW_HEIGHT, useWindowDimensions().height * heightFraction);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { data, isError, refetch } = useQuery({
    queryKey: ['identify', cropUri],
    queryFn: () => identifyPhoto(cropUri),
    // One upload for each crop. Offline it fails at once, where a default query would wait for a connection.
    networkMode: 'always',
    retry: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const selectedCandidate = data?.items[selectedIndex];

  function renderResult() {
    if (isError) {
      return (
        <ResultMessage icon="offline" title={t('unavailable')}>
          <Button small look="outline" icon="refresh" label={t('common:retry')} onPress={refetch} />
        </ResultMessage>
      );
    }
    if (!data) return <Loader text={t('loading')} />;
    if (data.verdict === 'noBird') {
      return <ResultMessage icon="binoculars" title={t('noBird.title')} text={t('noBird.text')} />;
    }
    return (
      <CandidateList
        verdict={data.verdict}
        candidates={data.items}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    );
  }

  const footer = selectedCandidate ? (
    <>
      <Button label={t('useSpecies')} onPress={() => onFinish(selectedCandidate.speciesId)} />
      <Button look="link" label={t('noneOfThese')} onPress={() => onFinish()} />
    </>
  ) : (
    <>
      {data?.verdict === 'noBird' && <Button icon="crop" label={t('noBird.action')} onPress={onCropAgain} />}
      <Button look={isError ? 'main' : 'link'} label={t('chooseByHand')} onPress={() => onFinish()} />
    </>
  );

  return (
    <Screen
      list
      title={t('title')}
      leave="close"
      action={<IconButton icon="camera" label={t('otherPhoto')} onPress={onChangePhoto} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.preview, { height: previewHeight }]}>
          <BlurredBackdrop url={cropUri} blurRadius={24} />
          <Image
            source={cropUri}
            accessible
            accessibilityLabel={t('photo')}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <IconButton
            look="floating"
            icon="crop"
            label={t('cropAgain')}
            onPress={onCropAgain}
            style={styles.cropButton}
          />
        </View>
        {renderResult()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gutter, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  preview: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.mist },
  cropButton: { position: 'absolute', right: 8, bottom: 8 },
});
