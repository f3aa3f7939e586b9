export { PasskeysScreen as default } from '@/components/passkeys/PasskeysScreen';
