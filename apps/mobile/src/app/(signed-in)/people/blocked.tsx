export { BlockedScreen as default } from '@/components/safety/BlockedScreen';
