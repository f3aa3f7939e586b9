import { LIMITS } from '@kievit/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui';

type CupNameFieldProps = Omit<ComponentProps<typeof Field>, 'label' | 'error'> & { isInvalid: boolean };

export function CupNameField({ isInvalid, ...input }: CupNameFieldProps) {
  const { t } = useTranslation('cups');
  return (
    <Field
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      error={isInvalid ? t('form.nameError', LIMITS.cupName) : undefined}
      maxLength={LIMITS.cupName.max}
      autoComplete="off"
      enterKeyHint="done"
      {...input}
    />
  );
}
