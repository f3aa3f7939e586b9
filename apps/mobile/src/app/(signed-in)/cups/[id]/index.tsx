export { CupScreen as default } from '@/components/cups/detail/CupScreen';
