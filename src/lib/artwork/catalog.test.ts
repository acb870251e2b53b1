import { COVERS, getDrawing, KIND_DRAWINGS } from '@/lib/artwork/catalog';
import { compileDrawing, type Drawing } from '@/lib/artwork/drawing';

const kindEntries = Object.entries(KIND_DRAWINGS).flatMap(([kind, variants]) =>
  variants.map((drawing, index): [string, Drawing] => [`${kind}[${index}]`, drawing]),
);

describe('drawings', () => {
  it.each([...kindEntries, ...COVERS])('%s has valid path data and is at most 92 units high', (_name, { draw }) => {
    const { paths, bounds } = compileDrawing(draw);

    expect(paths.filter(({ data }) => !/^M[-\d. MZ]+$/.test(data))).toEqual([]);
    expect(bounds.top).toBeLessThanOrEqual(92);
  });

  it('keeps every kind within the width of a square frame', () => {
    const overflowing = kindEntries.filter(([, { draw }]) => {
      const { left, right } = compileDrawing(draw).bounds;
      return Math.max(-left, right) > 67;
    });

    expect(overflowing.map(([name]) => name)).toEqual([]);
  });
});

describe('getDrawing', () => {
  it('prefers the cover of a place to its kind', () => {
    expect(getDrawing({ id: 'taj-mahal', kind: 'mausoleum' })).toBe(COVERS.get('taj-mahal'));
  });

  it('returns ruins for an unknown kind in a server response', () => {
    const place = JSON.parse('{ "id": "pharos", "kind": "lighthouse" }');

    expect(KIND_DRAWINGS.ruins).toContain(getDrawing(place));
  });

  it('distributes place ids over all variants of a kind', () => {
    const drawings = Array.from({ length: 30 }, (_, index) => getDrawing({ id: `castle-${index}`, kind: 'castle' }));

    expect(new Set(drawings).size).toBe(KIND_DRAWINGS.castle.length);
  });
});
