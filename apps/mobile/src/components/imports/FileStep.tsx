import { LIMITS } from '@kievit/domain';
import type { SourceKind } from '@kievit/domain/imports';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Button, Card, Row, Screen, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { openLink } from '@/lib/open-link';
import { colors, radius } from '@/theme';
import { FileTile } from './FileTile';
import { SOURCES } from './sources';

interface FileStepProps {
  sourceKind: SourceKind;
  onPickFile: () => unknown;
}

const PICTURE_HEIGHT_FRACTION = 0.24;

/** Explains how to export from the source. `children` are shown first, for a problem with the last file. */
export function FileStep({ sourceKind, onPickFile, children }: PropsWithChildren<FileStepProps>) {
  const { t } = useTranslation('imports');
  const isShortScreen = useIsShortScreen();
  const { url, speciesId } = SOURCES[sourceKind];
  const species = useSpecies(speciesId);
  const pictureSize = Math.round(useWindowDimensions().height * PICTURE_HEIGHT_FRACTION);
  const { name, steps, link } = t(`sources.${sourceKind}`, { returnObjects: true });

  const footer = (
    <FileTile
      label={t('file.choose')}
      detail={t('file.limits', { rowLimit: LIMITS.importRows })}
      onPress={onPickFile}
    />
  );
  return (
    <Screen title={t('file.title', { source: name })} wash="mist" footer={footer}>
      {children}
      <Card style={styles.card}>
        {!children && !isShortScreen && (
          <SpeciesPicture species={species} size={pictureSize} style={styles.picture} />
        )}
        <Text type="title" role="heading">
          {t('file.steps')}
        </Text>
        {steps.map((step, index) => (
          <Row key={step} gap={12}>
            <View style={styles.stepNumber}>
              <Text type="label" color="azureText" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.flexibleText}>{step}</Text>
          </Row>
        ))}
        <Button small look="outline" icon="external" role="link" label={link} onPress={() => openLink(url)} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  picture: { width: '100%' },
  flexibleText: { flex: 1 },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.haze,
  },
});
