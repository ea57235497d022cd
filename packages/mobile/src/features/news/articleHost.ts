/** Returns the host of an http(s) address, without "www.", and null for any other address. */
export function getArticleHost(url: string): string | null {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? null;
}
