export { EditSightingScreen as default } from '@/components/sighting-form/EditSightingScreen';
