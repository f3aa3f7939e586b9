export { BreakdownScreen as default } from '@/components/cups/BreakdownScreen';
