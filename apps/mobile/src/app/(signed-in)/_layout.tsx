import { Stack } from 'expo-router';
import { AlertsRunner } from '@/components/alerts/AlertsRunner';
import { ListsProvider } from '@/components/log/ListsProvider';
import { OutboxRunner } from '@/components/log/OutboxRunner';
import { PendingInvite } from '@/components/people/PendingInvite';
import { useDraftRecovery } from '@/components/sighting-form/useDraftRecovery';
import { WishedIdsProvider } from '@/components/species/WishedIdsProvider';
import { CatalogueProvider } from '@/hooks/useCatalogue';
import { useKeepMeFresh } from '@/hooks/useMe';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useKeepMeFresh();
  useDraftRecovery();
  return (
    <CatalogueProvider>
      <ListsProvider>
        <WishedIdsProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </WishedIdsProvider>
      </ListsProvider>
      <OutboxRunner />
      <AlertsRunner />
      <PendingInvite />
    </CatalogueProvider>
  );
}
