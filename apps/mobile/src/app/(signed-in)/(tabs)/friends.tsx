export { FriendsScreen as default } from '@/components/feed/FriendsScreen';
