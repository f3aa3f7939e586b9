export { FriendsMapScreen as default } from '@/components/feed/FriendsMapScreen';
