export { DeleteAccountScreen as default } from '@/components/me/DeleteAccountScreen';
