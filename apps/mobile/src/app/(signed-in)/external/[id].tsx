export { ExternalReportScreen as default } from '@/components/external/ExternalReportScreen';
