import { path } from '@/lib/artwork/geometry/path';
import { polygon } from '@/lib/artwork/geometry/primitives';
import { toPathData } from '@/lib/artwork/geometry/shape';
import { mirror, subtract } from '@/lib/artwork/geometry/transforms';

describe('toPathData', () => {
  it('gives a mirrored contour the winding of its original', () => {
    expect(toPathData(mirror(polygon(1, 0, 4, 0, 1, 2)))).toBe('M1 0 4 0 1 -2ZM-1 -2 -4 0 -1 0Z');
  });

  it('gives a hole the opposite winding', () => {
    const shape = subtract(polygon(0, 0, 9, 0, 0, 9), polygon(1, 1, 3, 1, 1, 3));

    expect(toPathData(shape)).toBe('M0 0 9 0 0 -9ZM1 -3 3 -1 1 -1Z');
  });
});

describe('path', () => {
  it.each(['M0 0A1 1 0 0 0 2 2', 'M0 0l2 2'])('rejects the unsupported command in %s', (data) => {
    expect(() => path(data)).toThrow('Unsupported path command');
  });
});
