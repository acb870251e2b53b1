import { getContrastRatio } from '@/lib/artwork/color';
import { FRAME_FACTORIES } from '@/lib/artwork/stamp/frames';
import { getStampColors } from '@/lib/artwork/stamp/ink';
import { createStamp, type StampOptions } from '@/lib/artwork/stamp/stamp';
import { createStraightBaseline, fitText, measureText } from '@/lib/artwork/stamp/text-layout';

const options: StampOptions = {
  place: { id: 'bayon', kind: 'tower-temple' },
  collectionId: 'khmer-empire',
  hue: 158,
  title: 'Bayon',
  dateLabel: '13 Mar 2025',
};
const collectionIds = Array.from({ length: 40 }, (_, index) => `collection-${index}`);

describe('getStampColors', () => {
  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#1C1C1C'],
  ] as const)('keeps a 4.5:1 contrast at every hue in the %s scheme', (scheme, surface) => {
    const ratios = Array.from({ length: 360 }, (_, hue) => getContrastRatio(getStampColors(hue, scheme).ink, surface));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('getContrastRatio', () => {
  it('matches the WCAG value for #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe('fitText', () => {
  it('reduces the font size until an unbreakable word fits its baseline', () => {
    const { fontSize } = fitText('Chaiwatthanaram', { baselines: [createStraightBaseline(0, 50)], maxFontSize: 9 }, '');

    expect(fontSize * measureText('CHAIWATTHANARAM')).toBeCloseTo(50);
  });
});

describe('createStamp', () => {
  it('distributes collections over all frames', () => {
    const outlines = collectionIds.map(
      (collectionId) => createStamp({ ...options, collectionId }, 'light').paths[0]?.d,
    );

    expect(new Set(outlines).size).toBe(FRAME_FACTORIES.length);
  });

  it.each(['Santa Maria delle Grazie and the Last Supper', 'Михайлівський Золотоверхий монастир у Києві'])(
    'sets all of "%s" at a font size of at least 4.5 in every frame',
    (title) => {
      for (const collectionId of collectionIds) {
        const titleLines = createStamp({ ...options, collectionId, title }, 'light').texts.slice(0, -1);

        expect(titleLines.map(({ content }) => content).join(' ')).toBe(title.toUpperCase());
        expect(titleLines[0]?.fontSize).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  it('adds a badge and a tick to a verified stamp', () => {
    const { paths } = createStamp({ ...options, isVerified: true }, 'light');

    expect(paths.slice(0, -2)).toEqual(createStamp(options, 'light').paths);
  });
});
