export { NewCupScreen as default } from '@/components/cups/form/NewCupScreen';
