import type { Coordinates } from '../services/location';

const DECIMAL_PLACES = 6;
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?${NUMBER})\s*(?:[°º]\s*(?:(${NUMBER})['′’]\s*(?:(${NUMBER})["″”])?)?)?`;
// L and O are Portuguese for east and west. A bare comma separates only numbers with a decimal point.
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}\s*([NS])?(?:\s*;\s*|,?\s+|,(?=[+-]|\d+\.))${ANGLE}\s*([EWLO])?\)?$`,
  'i',
);
// A Google Maps link holds the pin after `!3d`, and the center of the view after `@`.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate|destination)=(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
  /(?:@|^geo:)(-?[\d.]+),(-?[\d.]+)/,
];

function parseAngle([degrees = '', minutes = '0', seconds = '0', hemisphere = '']: string[]) {
  const parseMagnitude = (text: string) => Math.abs(Number(text.replace(',', '.')));
  const magnitude =
    parseMagnitude(degrees) + parseMagnitude(minutes) / 60 + parseMagnitude(seconds) / 3600;
  return degrees.startsWith('-') || /[SWO]/i.test(hemisphere) ? -magnitude : magnitude;
}

function findCoordinates(text: string): Coordinates | null {
  const link = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (link) return { lat: Number(link[1]), lng: Number(link[2]) };
  const pair = PAIR_PATTERN.exec(text);
  return pair && { lat: parseAngle(pair.slice(1, 5)), lng: parseAngle(pair.slice(5)) };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map app's full link. */
export function parseCoordinates(text: string): Coordinates | null {
  const pin = findCoordinates(text.trim().replaceAll('−', '-'));
  return pin && Math.abs(pin.lat) <= 90 && Math.abs(pin.lng) <= 180 ? pin : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lng.toFixed(DECIMAL_PLACES)}`;
}

export type MapLocation = { address: string; lat: number | null; lng: number | null };

export function getPin({ lat, lng }: MapLocation): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** A link that the phone's own map app opens: at the pin, or else at the address. */
export function buildMapUrl(location: MapLocation, platform: string): string {
  const pin = getPin(location);
  const address = encodeURIComponent(location.address);
  if (platform === 'ios') return `maps://?q=${address}${pin ? `&ll=${pin.lat},${pin.lng}` : ''}`;
  return `geo:0,0?q=${pin ? `${pin.lat},${pin.lng}` : address}`;
}
