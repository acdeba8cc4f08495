export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function normalizeForSearch(text: string): string {
  return removeAccents(text).toLowerCase();
}

/** Ignores case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeForSearch(text).includes(normalizeForSearch(search.trim()));
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

// A final punctuation mark belongs to the sentence, not to the address.
const LINK_PATTERN = /\b((?:https?:\/\/|www\.)\S*[^\s.,;:!?)"'”])/i;

/** The browser needs a lowercase scheme, and a phone's keyboard capitalizes a line's first word. */
function normalizeUrl(address: string): string {
  const url = /^www\./i.test(address) ? `https://${address}` : address;
  return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

/** Splits `text` around its web addresses. `url` is null for the text between them. */
export function splitLinks(text: string): { text: string; url: string | null }[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? normalizeUrl(part) : null }));
}
