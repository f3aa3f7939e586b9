export { ImportsScreen as default } from '@/components/imports/ImportsScreen';
