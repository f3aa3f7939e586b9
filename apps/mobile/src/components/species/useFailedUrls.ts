import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Tracks pictures that failed to load. The list is cleared on reconnect, so that they are retried. */
export function useFailedUrls() {
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const hasFailures = failedUrls.length > 0;

  useEffect(() => {
    if (!hasFailures) return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setFailedUrls([]);
    });
  }, [hasFailures]);

  const addFailedUrl = (url: string) => setFailedUrls((urls) => [...urls, url]);
  return { failedUrls, addFailedUrl };
}
