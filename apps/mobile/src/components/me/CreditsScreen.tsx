import { useTranslation } from 'react-i18next';
import { Banner, Icon, ListRow, RowsCard, Screen, ScreenIntro, Section } from '@/components/ui';
import { openLink } from '@/lib/open-link';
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
      onPress={() => openLink(url)}
    />
  );
}

export function CreditsScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen wash="mist" title={t('menu.credits')}>
      <ScreenIntro title={t('credits.title')} text={t('credits.intro')} />
      <Banner icon="sparkle" text={t('credits.modelWritten')} />
      {CREDIT_SECTIONS.map(({ key, sources }) => (
        <Section key={key} title={t(`credits.sections.${key}`)} hint={t(`credits.notes.${key}`)}>
          <RowsCard>
            {sources.map((source) => (
              <CreditRow key={source.name} source={source} />
            ))}
          </RowsCard>
        </Section>
      ))}
    </Screen>
  );
}
