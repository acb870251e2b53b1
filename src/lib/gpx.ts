import type { Coordinates } from './types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

export interface Waypoint extends Coordinates {
  name: string;
  description: string;
  /** Map apps group waypoints by this. */
  category: string;
}

/** Characters that XML 1.0 forbids even when escaped. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeXml(text: string): string {
  return text.replace(FORBIDDEN_CHARACTERS, '').replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Builds a GPX 1.1 document titled `title`. */
export function buildGpx(title: string, waypoints: readonly Waypoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Vikha" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${escapeXml(title)}</name></metadata>`,
    ...waypoints.flatMap(({ lat, lng, name, description, category }) => [
      `  <wpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">`,
      `    <name>${escapeXml(name)}</name>`,
      `    <desc>${escapeXml(description)}</desc>`,
      `    <type>${escapeXml(category)}</type>`,
      '  </wpt>',
    ]),
    '</gpx>',
    '',
  ].join('\n');
}
