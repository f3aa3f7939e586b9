export { NewSightingScreen as default } from '@/components/sighting-form/NewSightingScreen';
