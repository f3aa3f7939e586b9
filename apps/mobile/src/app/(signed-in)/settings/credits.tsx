export { CreditsScreen as default } from '@/components/me/CreditsScreen';
