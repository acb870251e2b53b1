import type { Coordinates } from './types';

/** Builds the address that opens directions in the maps app of `platform`. */
export function buildMapsAppUrl(platform: string, { lat, lng }: Coordinates, label: string): string {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // encodeURIComponent keeps parentheses, which would end the label early.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:0,0?q=${lat},${lng}(${encodedLabel})`;
}

/** For a phone without a maps app. */
export function buildWebDirectionsUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
