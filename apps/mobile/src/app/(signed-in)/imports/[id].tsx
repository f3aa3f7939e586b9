export { ImportReportScreen as default } from '@/components/imports/ImportReportScreen';
