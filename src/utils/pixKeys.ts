export const PIX_KEY_TYPES = ['taxId', 'phone', 'email', 'random'] as const;
type PixKeyType = (typeof PIX_KEY_TYPES)[number];

/** `key` is in the server's normalized form. */
export function detectPixKeyType(key: string): PixKeyType {
  if (key.includes('@')) return 'email';
  if (key.startsWith('+')) return 'phone';
  return key.includes('-') ? 'random' : 'taxId';
}

/** Punctuates a normalized CPF, CNPJ or phone number. */
export function formatPixKey(key: string): string {
  return key
    .replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4')
    .replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5')
    .replace(/^\+55(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}

/** Adds the country code to a phone number, since the server reads 11 bare digits as a CPF. */
export function preparePixKey(text: string, type: PixKeyType): string {
  return type === 'phone' && !text.startsWith('+') ? `+55 ${text}` : text;
}
