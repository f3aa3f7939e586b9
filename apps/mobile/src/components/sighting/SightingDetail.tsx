import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '@/components/log/SyncBadge';
import { SightingReactions } from '@/components/reactions/SightingReactions';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { RarityBadge } from '@/components/species/RarityBadge';
import {
  Button,
  Column,
  IconButton,
  Row,
  Screen,
  StaleBanner,
  Tag,
  Text,
  type QueryStatus,
} from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useLifeList } from '@/hooks/useLists';
import { useMe } from '@/hooks/useMe';
import type { LocalSighting } from '@/lib/logbook';
import { openEditForm, openSightingForm } from '@/lib/open-sighting-form';
import { space } from '@/theme';
import { HeroScrollView } from './HeroScrollView';
import { SightingFacts } from './SightingFacts';
import { SightingHero } from './SightingHero';
import { SyncNotice } from './SyncNotice';
import { TitleCard } from './TitleCard';

interface SightingDetailProps {
  sighting: LocalSighting;
  query: QueryStatus;
  showComments: boolean;
  onDelete: () => unknown;
}

export function SightingDetail({ sighting, query, showComments, onDelete }: SightingDetailProps) {
  const { t } = useTranslation(['sighting', 'species', 'common']);
  const { id, speciesId, note, source, syncState } = sighting;
  const species = useSpecies(speciesId);
  const name = useFormat().species(species);
  const isOwn = sighting.userId === useMe().id;
  const lifeList = useLifeList();
  const [isReporting, setIsReporting] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="bird"
        look="soft"
        color="azureText"
        label={t('detail.aboutSpecies', { name })}
        onPress={() => router.push(appPaths.species(speciesId))}
      />
      {isOwn && (
        <IconButton icon="edit" look="sky" label={t('common:edit')} onPress={() => openEditForm(id)} />
      )}
    </>
  );

  return (
    <Screen
      list
      footer={
        !isOwn && (
          <Button
            icon="binoculars"
            label={t('detail.seenItToo')}
            onPress={() => openSightingForm({ speciesId })}
          />
        )
      }
    >
      <HeroScrollView title={name}>
        <SightingHero sighting={sighting} speciesName={name} isOwn={isOwn} />
        <Column gap={space.grid} style={styles.cards}>
          <TitleCard title={name} actions={actions}>
            <Column gap={10} style={styles.summary}>
              <Text type="scientific" color="quiet">
                {species.sciName}
              </Text>
              <Row wrap gap={6}>
                <RarityBadge species={species} />
                {lifeList?.get(speciesId) === id && (
                  <Tag icon="crown" fill="sand" color="amberText" label={t('detail.lifer')} />
                )}
                {!isOwn && lifeList?.has(speciesId) === false && (
                  <Tag icon="sparkle" label={t('species:neverSeen')} />
                )}
                {source === 'import' && <Tag icon="file" fill="page" label={t('detail.imported')} />}
                {isOwn && <SyncBadge state={syncState} />}
              </Row>
              {note !== '' && (
                <Text type="note" selectable>
                  {note}
                </Text>
              )}
            </Column>
            <SightingReactions sighting={sighting} showComments={showComments} />
          </TitleCard>
          <SyncNotice sighting={sighting} />
          {syncState === 'synced' && <StaleBanner query={query} />}
          <SightingFacts sighting={sighting} />
          {isOwn ? (
            <Button
              small
              look="danger"
              icon="trash"
              label={t('common:delete')}
              onPress={onDelete}
              style={styles.deleteButton}
            />
          ) : (
            <Button look="link" icon="flag" label={t('detail.report')} onPress={() => setIsReporting(true)} />
          )}
        </Column>
      </HeroScrollView>
      <ReportSheet
        subject={isReporting ? { kind: 'sighting', id } : null}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.margin, paddingBottom: space.margin },
  summary: { marginTop: -4, paddingHorizontal: space.card, paddingBottom: space.card },
  deleteButton: { marginTop: space.grid },
});
