import { z } from 'zod';

// React Native's URL does not parse or normalise as a browser's does.
const ADDRESS =
  /^(https?:\/\/)?((?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::\d{1,5})?)((?:\/[\w.~%-]+)*)\/*$/i;

/** An address as people type or paste it, which comes out with a scheme and no final slash. */
export const serverAddress = z
  .string()
  .trim()
  .regex(ADDRESS, 'Enter an address, like study.example.org.')
  .transform((typed) => {
    const [, scheme = 'https://', host = '', path = ''] = ADDRESS.exec(typed) ?? [];
    return (scheme + host).toLowerCase() + path;
  });

/** As a browser shows it: only an unencrypted address keeps its scheme. */
export function shortAddress(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
