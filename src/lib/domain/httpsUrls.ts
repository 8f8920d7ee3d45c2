// The host has a dot and no credentials; nothing in the URL is whitespace.
const HTTPS_URL =
  /^https:\/\/[^\s/\\?#@:<>"]+\.[^\s/\\?#@:<>".]+(:\d{1,5})?([/?#]\S*)?$/;

export const isHttpsUrl = (url: string): boolean => HTTPS_URL.test(url);

/** Parses "example.com/yoke" and "Https://example.com". Returns null for any other scheme. */
export const parseHttpsUrl = (text: string): string | null => {
  const url = `https://${text.trim().replace(/^https:\/\//i, '')}`;
  return isHttpsUrl(url) ? url : null;
};
