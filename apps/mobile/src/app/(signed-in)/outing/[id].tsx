export { OutingScreen as default } from '@/components/feed/OutingScreen';
