export { NewImportScreen as default } from '@/components/imports/NewImportScreen';
