export { IdentifyScreen as default } from '@/components/identify/IdentifyScreen';
