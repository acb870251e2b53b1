type Channels = readonly number[];

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const BISECTION_STEPS = 9;

function parseHex(color: string): Channels {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function formatHex(channels: Channels): string {
  const bytes = channels.map((channel) => Math.round(channel * 255));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

function convertHsl(hue: number, saturation: number, lightness: number): Channels {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  return [0, 8, 4].map((offset) => {
    const sector = (offset + (hue + 360) / 30) % 12;
    return lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
  });
}

function getLuminance(channels: Channels): number {
  return channels.reduce((sum, channel, index) => {
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + linear * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

/** Returns the colour of an HSL `hue` and `saturation` (0-1) whose CIE lightness is `tone` (10-100) for any hue. */
export function createColor(hue: number, saturation: number, tone: number): string {
  const targetLuminance = ((tone + 16) / 116) ** 3;
  let lightness = 0.5;
  for (let step = 0; step < BISECTION_STEPS; step++) {
    const isTooDark = getLuminance(convertHsl(hue, saturation, lightness)) < targetLuminance;
    lightness += (isTooDark ? 0.25 : -0.25) / 2 ** step;
  }
  return formatHex(convertHsl(hue, saturation, lightness));
}

/** Returns a saturation that looks equally vivid at each `hue`: blues and purples need less. */
export function getVividSaturation(hue: number): number {
  return 0.58 - 0.28 * Math.max(0, 1 - Math.abs(hue - 275) / 80);
}

/** Interpolates two #rrggbb colours: `amount` 0 is `from` and 1 is `to`. */
export function mixColors(from: string, to: string, amount: number): string {
  const target = parseHex(to);
  return formatHex(parseHex(from).map((channel, index) => channel + ((target[index] ?? 0) - channel) * amount));
}

/** The WCAG contrast ratio of two #rrggbb colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map((color) => getLuminance(parseHex(color)) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
