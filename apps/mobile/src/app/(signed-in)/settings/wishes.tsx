export { WishListScreen as default } from '@/components/me/WishListScreen';
