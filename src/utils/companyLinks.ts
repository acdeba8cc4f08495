export type CompanyLink = { company: string; invitation: string | null };

function parseUrl(text: string): URL | null {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Reads `?company=&invitation=`, which `prumo://open` and the server's page both use. */
export function parseCompanyLink(url: string): CompanyLink | null {
  const params = parseUrl(url)?.searchParams;
  const company = params?.get('company')?.toLowerCase();
  return company ? { company, invitation: params?.get('invitation') || null } : null;
}

/** Returns the domain of a pasted address, or a code or a domain in lower case. */
export function extractHost(input: string): string {
  return input
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/\.?([:/?#].*)?$/, '');
}

/** Reads what was typed or pasted: a code, a domain, an address or a link. */
export function parseCompanyInput(input: string): CompanyLink {
  return parseCompanyLink(input.trim()) ?? { company: extractHost(input), invitation: null };
}
