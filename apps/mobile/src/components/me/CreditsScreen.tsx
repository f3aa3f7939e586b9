import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner, Column, Icon, ListRow, RowsCard, Screen, SectionHeading, Text } from '@/components/ui';
import { CREDIT_SECTIONS, type CreditSource } from './credit-sources';

function CreditRow({ source: { name, url, usage, licence, terms } }: { source: CreditSource }) {
  const { t } = useTranslation('me');
  const detailLines = [t(`credits.usage.${usage}`), terms ? t(`credits.licences.${terms}`) : licence];
  return (
    <ListRow
      role="link"
      label={name}
      detail={detailLines.filter(Boolean).join('\n')}
      end={<Icon name="external" size={18} color="quiet" />}
      onPress={() => Linking.openURL(url)}
    />
  );
}

export function CreditsScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen wash="mist" title={t('menu.credits')}>
      <Text type="title" style={styles.inset}>
        {t('credits.intro')}
      </Text>
      <Banner icon="sparkle" text={t('credits.modelWritten')} />
      {CREDIT_SECTIONS.map(({ key, sources }) => (
        <Column key={key} gap={10} style={styles.section}>
          <Column gap={4} style={styles.inset}>
            <SectionHeading title={t(`credits.sections.${key}`)} />
            <Text type="secondary" color="quiet">
              {t(`credits.notes.${key}`)}
            </Text>
          </Column>
          <RowsCard>
            {sources.map((source) => (
              <CreditRow key={source.name} source={source} />
            ))}
          </RowsCard>
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 8 }, inset: { paddingHorizontal: 8 } });
