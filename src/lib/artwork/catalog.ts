import { addShade, line, opening, wall, type Drawing } from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import { arch, masonry } from '@/lib/artwork/geometry/primitives';
import { createRandom, pickItem } from '@/lib/artwork/random';
import type { Cover } from '@/lib/artwork/scene/setting';

const ruins: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(wall(path('M-50 0V30H-42V44H-30V58H6V50H18V34H30V20H48V0Z'))),
    opening(arch(-10, 0, 22, 38)),
    line(masonry(-36, 14), masonry(20, 10)),
  ],
};

const KIND_DRAWINGS = new Map<string, [Drawing, ...Drawing[]]>([['ruins', [ruins]]]);
const COVERS = new Map<string, Cover>();

export function getCover(placeId: string): Cover | undefined {
  return COVERS.get(placeId);
}

export function getDrawing({ id, kind }: { id: string; kind: string }): Drawing {
  return getCover(id) ?? pickItem(KIND_DRAWINGS.get(kind) ?? [ruins], createRandom(`variant:${id}`));
}
