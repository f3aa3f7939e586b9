import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Polls `fetchData`, which must be a stable function, so that the panel follows a restarted dev server. */
export function usePolledData<Data>(fetchData: () => Promise<Data>): { data?: Data; errorMessage?: string } {
  const [state, setState] = useState<{ data?: Data; errorMessage?: string }>({});
  useEffect(() => {
    function pollData() {
      fetchData().then(
        (data) => setState({ data }),
        (error: unknown) =>
          setState({ errorMessage: `The request to the dev server failed. ${String(error)}` }),
      );
    }
    pollData();
    const timer = setInterval(pollData, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchData]);
  return state;
}
