export { EditProfileScreen as default } from '@/components/me/EditProfileScreen';
