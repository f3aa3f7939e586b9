export { RequestsScreen as default } from '@/components/people/RequestsScreen';
