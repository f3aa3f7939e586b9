import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionHeading } from '@/components/ui';
import { useWishedIds } from '@/hooks/useWishes';
import { openServerPage } from '@/lib/open-server-page';
import { LanguageMenuItem } from './LanguageMenuItem';
import { MenuItem } from './MenuItem';
import { SignOutMenuItem } from './SignOutMenuItem';

function MenuSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={6}>
      <SectionHeading title={title} />
      <Column>{children}</Column>
    </Column>
  );
}

export function MeMenu() {
  const { t } = useTranslation('me', { keyPrefix: 'menu' });
  const wishCount = useWishedIds().size;
  return (
    <>
      <MenuSection title={t('birding')}>
        <MenuItem
          icon="star"
          label={t('wishes')}
          value={wishCount > 0 ? String(wishCount) : undefined}
          onPress={() => router.push('/settings/wishes')}
        />
        <MenuItem
          icon="bell"
          label={t('notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <MenuItem icon="addPerson" label={t('invite')} onPress={() => router.push('/people/invite')} />
        <MenuItem icon="download" label={t('import')} onPress={() => router.push('/imports')} />
        <MenuItem icon="share" label={t('export')} onPress={() => router.push('/export')} />
      </MenuSection>
      <MenuSection title={t('account')}>
        <MenuItem icon="home" label={t('profile')} onPress={() => router.push('/settings/profile')} />
        <LanguageMenuItem />
        <MenuItem icon="key" label={t('passkeys')} onPress={() => router.push('/settings/passkeys')} />
        <MenuItem icon="block" label={t('blocked')} onPress={() => router.push('/people/blocked')} />
        <SignOutMenuItem />
        <MenuItem
          icon="trash"
          label={t('deleteAccount')}
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </MenuSection>
      <MenuSection title={t('about')}>
        <MenuItem icon="heart" label={t('credits')} onPress={() => router.push('/settings/credits')} />
        <MenuItem icon="shield" label={t('privacy')} isExternal onPress={() => openServerPage('privacy')} />
        <MenuItem icon="file" label={t('terms')} isExternal onPress={() => openServerPage('terms')} />
      </MenuSection>
    </>
  );
}
