export { SpeciesScreen as default } from '@/components/guide/SpeciesScreen';
