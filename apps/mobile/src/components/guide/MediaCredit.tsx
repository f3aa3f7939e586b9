import type { SpeciesMedia } from '@kievit/domain';
import { getLicenceUrl } from '@kievit/domain/guide';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, ListRow, RowsCard, Sheet, Text, Touchable } from '@/components/ui';
import { translateAuthor, translateLicence, translateNote } from '@/lib/credit-text';
import { openLink } from '@/lib/open-link';

function formatLicence({ licence, edited }: SpeciesMedia, t: TFunction<'guide'>): string {
  const name = translateLicence(licence, t);
  return edited ? `${name} · ${t('credits.edited')}` : name;
}

export const formatCredit = (media: SpeciesMedia, t: TFunction<'guide'>) =>
  `${translateAuthor(media.author, t)} · ${formatLicence(media, t)}`;

function CreditField({ label, value }: { label: string; value: string }) {
  return (
    <Column gap={2} accessible>
      <Text type="caption" color="quiet">
        {label}
      </Text>
      <Text>{value}</Text>
    </Column>
  );
}

function ExternalLinkRow({ label, url }: { label: string; url: string }) {
  return (
    <ListRow
      role="link"
      label={label}
      end={<Icon name="external" size={18} color="azureText" />}
      onPress={() => openLink(url)}
    />
  );
}

function CreditDetails({ media }: { media: SpeciesMedia }) {
  const { t } = useTranslation('guide');
  const licenceUrl = getLicenceUrl(media.licence);
  const changes = media.kind === 'sound' ? t('credits.editedSound') : t('credits.editedPicture');
  return (
    <>
      <Card style={styles.fields}>
        <CreditField label={t('credits.author')} value={translateAuthor(media.author, t)} />
        <CreditField label={t('credits.licence')} value={translateLicence(media.licence, t)} />
        {media.edited && <CreditField label={t('credits.changes')} value={changes} />}
        {media.note !== '' && <CreditField label={t('credits.note')} value={translateNote(media.note, t)} />}
      </Card>
      {(media.sourceUrl ?? licenceUrl) && (
        <RowsCard>
          {media.sourceUrl && <ExternalLinkRow label={t('credits.source')} url={media.sourceUrl} />}
          {licenceUrl && <ExternalLinkRow label={t('credits.readLicence')} url={licenceUrl} />}
        </RowsCard>
      )}
    </>
  );
}

export function CreditLines({ author, licence }: { author: string; licence: string }) {
  return (
    <Column style={styles.lines}>
      <Text type="caption" color="quiet" numberOfLines={1}>
        {author}
      </Text>
      <Text type="caption" color="quiet">
        {licence}
      </Text>
    </Column>
  );
}

/** The author and licence of a picture or sound. Pressing it opens the full credits with their links. */
export function MediaCredit({ media }: { media: SpeciesMedia }) {
  const { t } = useTranslation('guide');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('credits.label', { credit: formatCredit(media, t) })}
        onPress={() => setIsOpen(true)}
        style={styles.credit}
      >
        <Icon name="info" size={16} color="quiet" />
        <CreditLines author={translateAuthor(media.author, t)} licence={formatLicence(media, t)} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('credits.title')}>
        <CreditDetails media={media} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  lines: { flexShrink: 1 },
  fields: { gap: 14 },
});
