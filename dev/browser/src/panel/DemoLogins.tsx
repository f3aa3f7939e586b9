import { useState } from 'react';
import { Card, ErrorLine, ListRow, SectionHeading, Text } from '@/components/ui';
import { fetchDemoLogins, storeDemoSession } from './dev-api';
import { usePolledData } from './usePolledData';

const BROWSER_LANGUAGE = navigator.language.startsWith('nl') ? 'nl' : 'en';

export function DemoLogins({ onSignedIn }: { onSignedIn: () => void }) {
  const logins = usePolledData(fetchDemoLogins);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleLoginPress(email: string) {
    setIsSigningIn(true);
    setErrorMessage(undefined);
    try {
      await storeDemoSession(email, BROWSER_LANGUAGE);
      onSignedIn();
    } catch (error) {
      setErrorMessage(`Sign-in failed. ${String(error)}`);
    }
    setIsSigningIn(false);
  }

  return (
    <Card>
      <SectionHeading title="Demo logins" />
      {logins.data?.map(({ email, displayName }) => (
        <ListRow
          key={email}
          icon="person"
          iconFill="haze"
          label={displayName}
          aria-label={`Sign in as ${displayName}`}
          detail={email}
          disabled={isSigningIn}
          onPress={() => handleLoginPress(email)}
        />
      ))}
      <Text type="secondary" color="quiet">
        Any other address, typed in the app, makes a new account.
      </Text>
      <ErrorLine>{errorMessage ?? logins.errorMessage}</ErrorLine>
    </Card>
  );
}
