export { MeScreen as default } from '@/components/me/MeScreen';
