export const useIncomingRequestCount = () => 0;
