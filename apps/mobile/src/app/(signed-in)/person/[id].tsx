export { ProfileScreen as default } from '@/components/people/profile/ProfileScreen';
