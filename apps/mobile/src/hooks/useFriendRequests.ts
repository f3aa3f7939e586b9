import { useFriendCounts } from './useFriends';

export const useIncomingRequestCount = () => useFriendCounts().data?.incoming ?? 0;
