import { createScene } from '@/lib/artwork/scene/scene';

const place = { id: 'ostroh-castle', kind: 'castle', backdrop: 'hills' } as const;

describe('createScene', () => {
  it('returns the same scene for a place regardless of the scenes created in between', () => {
    const expected = createScene({ place, hue: 18 }, 'light');
    createScene({ place: { ...place, id: 'lutsk-castle' }, hue: 200 }, 'dark');

    expect(createScene({ place, hue: 18 }, 'light')).toEqual(expected);
  });

  it('returns different scenes for places that differ only by id', () => {
    const scenes = Array.from({ length: 20 }, (_, index) =>
      JSON.stringify(createScene({ place: { ...place, id: `castle-${index}` }, hue: 18 }, 'light')),
    );

    expect(new Set(scenes).size).toBe(20);
  });

  it('uses hills for an unknown backdrop in a server response', () => {
    const unknownPlace = { ...place, ...JSON.parse('{ "backdrop": "tundra" }') };

    expect(createScene({ place: unknownPlace, hue: 18 }, 'light')).toEqual(createScene({ place, hue: 18 }, 'light'));
  });
});
