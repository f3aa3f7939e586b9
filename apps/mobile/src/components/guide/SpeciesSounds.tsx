import type { SpeciesMedia } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Column, IconButton, Row, SectionHeading, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme';
import { MediaCredit } from './MediaCredit';
import { useSoundPlayer, type Playback } from './useSoundPlayer';

const formatSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

interface SoundRowProps {
  sound: SpeciesMedia;
  /** 1-based; tells apart the accessibility labels of sounds with the same title. */
  position: number;
  /** Undefined unless this is the active sound. */
  playback: Playback | undefined;
  onToggle: () => void;
}

function SoundRow({ sound, position, playback, onToggle }: SoundRowProps) {
  const { t } = useTranslation('guide');
  const { language } = useFormat();
  const title = sound.caption[language] || t('sounds.untitled');
  const action = playback && playback.state !== 'paused' ? 'pause' : 'play';
  const { elapsedSeconds = 0, durationSeconds = 0 } = playback ?? {};
  const progressPct = durationSeconds > 0 ? (100 * elapsedSeconds) / durationSeconds : 0;
  return (
    <Card fill="haze" style={styles.row}>
      <IconButton
        icon={action}
        look="sky"
        fill="ink"
        size={44}
        label={t(`sounds.${action}`, { position, title })}
        onPress={onToggle}
      />
      <Column grow>
        <Row justify="space-between">
          <Text type="strong" style={styles.title}>
            {title}
          </Text>
          {playback?.state === 'loading' && <ActivityIndicator aria-hidden color={colors.azureText} />}
          {playback && playback.state !== 'loading' && (
            <Text type="caption" color="quiet" style={styles.time}>
              {formatSeconds(elapsedSeconds)} / {formatSeconds(durationSeconds)}
            </Text>
          )}
        </Row>
        <View
          accessible
          role="progressbar"
          aria-label={t('sounds.progress', { position })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progressPct)}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${progressPct}%` }]} />
        </View>
        <MediaCredit media={sound} />
      </Column>
    </Card>
  );
}

export function SpeciesSounds({ sounds }: { sounds: SpeciesMedia[] }) {
  const { t } = useTranslation('guide');
  const { activeUrl, playback, toggleSound } = useSoundPlayer();
  return (
    <Column gap={10}>
      <SectionHeading title={t('sounds.title')} />
      <Column gap={space.gap}>
        {sounds.map((sound, index) => (
          <SoundRow
            key={sound.url}
            sound={sound}
            position={index + 1}
            playback={sound.url === activeUrl ? playback : undefined}
            onToggle={() => toggleSound(sound.url)}
          />
        ))}
      </Column>
      <Text type="caption" color="quiet">
        {t('sounds.etiquette')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingTop: 13, paddingBottom: 4 },
  title: { flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
  track: {
    height: 5,
    marginTop: 7,
    marginBottom: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.mist,
  },
  progress: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.azureText },
});
