export { SightingScreen as default } from '@/components/sighting/SightingScreen';
