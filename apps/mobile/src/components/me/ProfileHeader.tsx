import { toAmsterdam } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/people/Avatar';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

export function ProfileHeader() {
  const { t } = useTranslation('me');
  const format = useFormat();
  const user = useMe();
  const { month, year } = toAmsterdam(user.createdAt);
  return (
    <Row gap={14}>
      <Avatar person={user} size={68} />
      <Column grow>
        <Text type="section" color="quiet">
          {t('greeting')}
        </Text>
        <Text
          type="title"
          color="azureText"
          role="heading"
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {user.displayName}
        </Text>
        <Text type="caption" color="quiet">
          {t('memberSince', { month: format.month(month), year })}
        </Text>
      </Column>
      <IconButton icon="edit" label={t('editProfile')} onPress={() => router.push('/settings/profile')} />
    </Row>
  );
}
