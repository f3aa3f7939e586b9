import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeAddress={() => {
        setProgress({ email, isCodeSent: false });
      }}
    />
  ) : (
    <EmailStep
      email={email}
      onSent={(sentTo) => {
        setProgress({ email: sentTo, isCodeSent: true });
      }}
    />
  );
}
