import { idSchema } from '../schemas.js';

export function getHallRoute(chainId) {
  return `/hall/${chainId}`;
}

export function buildHallLink(webUrl, chainId) {
  return `${webUrl.replace(/\/+$/, '')}${getHallRoute(chainId)}`;
}

/** Returns the chain id in a hall's link, or null if `text` is not one. */
export function parseHallLink(text) {
  const [, chainId] = /\/hall\/([^/?#]+)/.exec(text.trim()) ?? [];
  return idSchema.safeParse(chainId).data ?? null;
}
