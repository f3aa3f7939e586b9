export { LocationScreen as default } from '@/components/sign-in/LocationScreen';
