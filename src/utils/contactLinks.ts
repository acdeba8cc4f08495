export type ContactLink = { channel: 'call' | 'whatsapp' | 'email'; url: string };

const BRAZIL_CALLING_CODE = '55';
const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;
const PHONE_PATTERN = /\+?\(?\d[\d\s().-]{6,}\d/;
const NATIONAL_NUMBER_PATTERN = /^(?:55|0)?([1-9]\d{9,10})$/;

function buildPhoneLinks(phone: string): ContactLink[] {
  const digits = phone.replace(/\D/g, '');
  const nationalNumber = NATIONAL_NUMBER_PATTERN.exec(digits)?.[1];
  const isServiceNumber = /^0[3589]00/.test(digits);
  if (!phone.startsWith('+') && (!nationalNumber || isServiceNumber))
    return [{ channel: 'call', url: `tel:${digits}` }];
  const fullNumber = phone.startsWith('+') ? digits : BRAZIL_CALLING_CODE + nationalNumber;
  return [
    { channel: 'call', url: `tel:+${fullNumber}` },
    { channel: 'whatsapp', url: `https://wa.me/${fullNumber}` },
  ];
}

/** Finds the first phone number and email address in free text. WhatsApp needs an area code. */
export function findContactLinks(contact: string): ContactLink[] {
  const email = EMAIL_PATTERN.exec(contact)?.[0];
  const phone = PHONE_PATTERN.exec(contact.replace(EMAIL_PATTERN, ''))?.[0];
  const links = phone ? buildPhoneLinks(phone) : [];
  return email ? [...links, { channel: 'email', url: `mailto:${email}` }] : links;
}
