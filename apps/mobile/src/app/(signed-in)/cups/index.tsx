export { CupsScreen as default } from '@/components/cups/CupsScreen';
