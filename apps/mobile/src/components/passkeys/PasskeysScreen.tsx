import type { Passkey } from '@kievit/domain/passkeys';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  ErrorLine,
  QueryFallback,
  RowsCard,
  Screen,
  StaleBanner,
  Text,
} from '@/components/ui';
import { canUsePasskeys, registerPasskey } from '@/services/passkeys';
import { showToast } from '@/stores/overlays';
import { describePasskeyError } from './describe-passkey-error';
import { PasskeyRow } from './PasskeyRow';
import { passkeysQuery, refreshPasskeys } from './passkeys-query';

function AddPasskeyButton() {
  const { t } = useTranslation('passkeys');
  const registration = useMutation({
    mutationFn: registerPasskey,
    onSuccess: () => {
      showToast({ text: t('added') });
      void refreshPasskeys();
    },
    meta: { showsOwnError: true },
  });
  if (!canUsePasskeys()) return <Banner text={t('promptErrors.notSupported')} />;
  return (
    <>
      <ErrorLine>{describePasskeyError(registration.error, t)}</ErrorLine>
      <Button
        icon="plus"
        label={t('add')}
        busy={registration.isPending}
        onPress={() => registration.mutate()}
      />
    </>
  );
}

function PasskeyList({ passkeys }: { passkeys: Passkey[] }) {
  const { t } = useTranslation('passkeys');
  if (passkeys.length === 0) return <EmptyState icon="key" title={t('emptyTitle')} text={t('explanation')} />;
  return (
    <>
      <RowsCard>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </RowsCard>
      <Text type="secondary" color="quiet" centered>
        {t('explanation')}
      </Text>
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation('passkeys');
  const query = useQuery(passkeysQuery);
  return (
    <Screen title={t('title')} footer={<AddPasskeyButton />}>
      <StaleBanner query={query} />
      {query.data ? <PasskeyList passkeys={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
