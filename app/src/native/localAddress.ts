const PRIVATE_IPV4 = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+$/;
const LOCAL_NAME = /\.(local|lan|internal|home\.arpa)$/i;

export function isLocalAddress(url: string): boolean {
  const { hostname } = new URL(url);
  return PRIVATE_IPV4.test(hostname) || LOCAL_NAME.test(hostname);
}
