import { LANGUAGES, type Language } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui';
import { useMe, useUpdateMe } from '@/hooks/useMe';
import { MenuItem } from './MenuItem';

// Not translated, so that users can find their own language in either interface language.
const LANGUAGE_NAMES: Record<Language, string> = { nl: 'Nederlands', en: 'English' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageMenuItem() {
  const { t } = useTranslation('me');
  const user = useMe();
  const update = useUpdateMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuItem
        icon="globe"
        label={t('menu.language')}
        value={LANGUAGE_NAMES[user.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('menu.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => update.mutate({ language })}
      />
    </>
  );
}
