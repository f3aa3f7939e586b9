export { RadarScreen as default } from '@/components/radar/RadarScreen';
