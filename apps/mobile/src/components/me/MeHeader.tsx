import { toAmsterdam } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/people/Avatar';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { AvatarBadge } from './AvatarBadge';

export function MeHeader() {
  const { t } = useTranslation('me');
  const format = useFormat();
  const user = useMe();
  const { month, year } = toAmsterdam(user.createdAt);
  return (
    <Row gap={14}>
      <Touchable label={t('editProfile')} onPress={() => router.push('/settings/profile')}>
        <Avatar person={user} size={72} />
        <AvatarBadge icon="edit" />
      </Touchable>
      <Column grow>
        <Text type="section" color="quiet">
          {t('greeting')}
        </Text>
        <Text type="title" color="azureText" role="heading" numberOfLines={2} adjustsFontSizeToFit>
          {user.displayName}
        </Text>
        <Text type="caption" color="quiet">
          {t('memberSince', { month: format.month(month), year })}
        </Text>
      </Column>
    </Row>
  );
}
