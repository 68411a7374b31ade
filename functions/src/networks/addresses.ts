import { NetworkError } from './errors';

const isLoopback = ({ hostname }: URL) =>
  /^((.+\.)?localhost\.?|127\.\d+\.\d+\.\d+|\[::1\])$/.test(hostname);

/** An IP address, or a name that only a private network resolves. */
const isInternal = ({ hostname }: URL) =>
  /^[\d.]+$|^[^.]+\.?$|\.(internal|local)\.?$/.test(hostname);

/** An address that a token may travel to: HTTPS, or anything on this machine. */
export function readAddress(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || url.username || url.password) {
    throw new NetworkError('bad_address', 'An address must be a full URL with no login in it');
  }
  if (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url))) return url;
  throw new NetworkError('bad_address', `The address at ${url.host} must use https`);
}

/** An address that a network names. It may not point us at our own surroundings. */
export function readNamedAddress(text: string, versionsUrl: string): string {
  const url = readAddress(text);
  const home = new URL(versionsUrl);
  const inReach = isLoopback(home) ? isLoopback(url) : !isLoopback(url) && !isInternal(url);
  if (inReach || url.hostname === home.hostname) return url.href;
  throw new NetworkError('bad_address', `The network may not send us to ${url.host}`);
}

export function sharesOrigin(text: string, known: string[]): boolean {
  return URL.canParse(text) && known.some((url) => new URL(url).origin === new URL(text).origin);
}

/** Adds to an endpoint's path, keeping any query that the network put on it. */
export function below(endpoint: string, segment: string): string {
  const url = new URL(endpoint);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/${segment}`;
  return url.href;
}
