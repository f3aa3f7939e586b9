import type { Passkey } from '@kievit/domain/passkeys';
import type { PasskeyEntity } from './passkey.entity.ts';

const PROVIDER_NAME_BY_AAGUID: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'iCloud',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
  '531126d6-e717-415c-9320-3d9aa6981239': 'Dashlane',
  '50726f74-6f6e-5061-7373-50726f746f6e': 'Proton Pass',
};

export const serializePasskey = ({ id, aaguid, createdAt, lastUsedAt }: PasskeyEntity): Passkey => ({
  id,
  providerName: PROVIDER_NAME_BY_AAGUID[aaguid] ?? null,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});
