/** Below the size limit of an entry in a PostgreSQL index. */
const MAX_URL_LENGTH = 2_000;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|fbclid|gclid|zarsrc)=/;

/** Returns an absolute http(s) address without tracking parameters, so that one article has one address, or null. */
export function normalizeArticleUrl(link: string, feedUrl: string): string | null {
  if (/^\s*(?:[?#]|$)/.test(link)) return null;
  // Only the origin, because the rest of a feed's address can hold an access key.
  const baseUrl = new URL(feedUrl).origin;
  if (!URL.canParse(link, baseUrl)) return null;
  const url = new URL(link, baseUrl);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;

  const parameters = url.search.slice(1).split('&');
  url.search = parameters.filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter)).join('&');
  url.hash = '';
  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}
