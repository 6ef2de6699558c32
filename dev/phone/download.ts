import type { Network } from '@sqo/app/data/host';

interface Wanted {
  url: string;
  headers: Record<string, string>;
  /** What the reply's media type must begin with. */
  type: string;
}

export async function download(network: Network, { url, headers, type }: Wanted): Promise<Blob> {
  // The HTTP cache is common to all phones in this browser, and outlives their accounts.
  const reply = await network.fetch(url, { headers, cache: 'no-store' });
  const file = await reply.blob();
  if (reply.status !== 200 || !file.type.startsWith(type)) {
    throw new Error(`Expected ${type} but the reply was a ${reply.status} with ${file.type}`);
  }
  return file;
}
