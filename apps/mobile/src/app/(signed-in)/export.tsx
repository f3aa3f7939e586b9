export { ExportScreen as default } from '@/components/exports/ExportScreen';
