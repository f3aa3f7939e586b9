/**
 * react-native-passkeys has no cross-platform error codes. Android puts an identifier or a WebAuthn
 * DOMException name in the message, and iOS a sentence.
 */
const PATTERNS = [
  { reason: 'cancelled', pattern: /UserCancelled|User cancelled|NotAllowedError/ },
  { reason: 'alreadyRegistered', pattern: /InvalidStateError/ },
  { reason: 'noCredentials', pattern: /NoCredentials/ },
  { reason: 'biometricsDisabled', pattern: /Biometrics must be enabled/ },
  { reason: 'notSupported', pattern: /NotSupported|not supported/ },
] as const;

export function classifyPromptError(error: Error) {
  const description = `${error.name}: ${error.message}`;
  return PATTERNS.find(({ pattern }) => pattern.test(description))?.reason ?? 'unknown';
}
