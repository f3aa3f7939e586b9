export { NameScreen as default } from '@/components/sign-in/NameScreen';
