export { ProfileScreen as default } from '@/components/me/ProfileScreen';
