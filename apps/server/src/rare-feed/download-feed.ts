const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

/** Its message is safe to log. */
class FeedResponseError extends Error {}

async function readBody(body: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES)
      throw new FeedResponseError(`response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Returns the rows of the feed, unvalidated. `timeoutMs` covers the whole response, body included. */
export async function downloadFeed(
  url: string,
  token: string | undefined,
  timeoutMs: number,
): Promise<unknown[]> {
  const response = await fetch(url, {
    headers: { Accept: 'application/json', ...(token && { 'X-eBirdApiToken': token }) },
    // Following a redirect would forward the token header to another host.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new FeedResponseError(`HTTP ${response.status}`);
  }
  const rows: unknown = JSON.parse(await readBody(response.body));
  if (!Array.isArray(rows)) throw new FeedResponseError('response is not a JSON array');
  return rows as unknown[];
}

/** Omits the messages of `fetch` and `JSON.parse`, which can quote the URL, the token or coordinates. */
export function describeFeedError(error: unknown): string {
  if (error instanceof FeedResponseError) return error.message;
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  return cause?.code ?? name;
}
