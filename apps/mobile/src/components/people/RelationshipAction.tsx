import type { RelatedPerson } from '@kievit/domain/people';
import { useTranslation } from 'react-i18next';
import { Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { CancelRequestButton, IncomingRequestButtons, SendRequestButton } from './RequestButtons';

/** The action or status for the viewer's relationship with `person`. */
export function RelationshipAction({
  person,
  isCompact = false,
}: {
  person: RelatedPerson;
  isCompact?: boolean;
}) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { relationship } = person;
  // The keys reset a button's pending state when FlashList recycles its row for another person.
  switch (relationship.status) {
    case 'none':
      return <SendRequestButton key={person.id} person={person} isCompact={isCompact} />;
    case 'outgoing':
      return (
        <CancelRequestButton
          key={person.id}
          person={person}
          requestId={relationship.requestId}
          isCompact={isCompact}
        />
      );
    case 'incoming':
      return <IncomingRequestButtons key={person.id} person={person} requestId={relationship.requestId} />;
    case 'friend':
      return <Tag label={t('actions.friend')} icon="check" fill="mint" color="success" />;
    case 'cooldown':
      return (
        <Text type="secondary" color="quiet" centered>
          {t('actions.cooldown', { date: format.shortDate(relationship.retryAt) })}
        </Text>
      );
    case 'self':
      return null;
  }
}
