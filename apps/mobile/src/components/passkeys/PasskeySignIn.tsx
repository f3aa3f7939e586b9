export function PasskeySignIn() {
  return null;
}
