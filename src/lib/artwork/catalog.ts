import { AFRICA_COVERS } from '@/lib/artwork/covers/africa';
import { AMERICAS_COVERS } from '@/lib/artwork/covers/americas';
import { CENTRAL_ASIA_COVERS } from '@/lib/artwork/covers/central-asia';
import { EAST_ASIA_COVERS } from '@/lib/artwork/covers/east-asia';
import { EASTERN_EUROPE_COVERS } from '@/lib/artwork/covers/eastern-europe';
import { MEDITERRANEAN_COVERS } from '@/lib/artwork/covers/mediterranean';
import { NORTHERN_EUROPE_COVERS } from '@/lib/artwork/covers/northern-europe';
import type { Drawing, Variants } from '@/lib/artwork/drawing';
import { ANCIENT_DRAWINGS } from '@/lib/artwork/kinds/ancient';
import { CLASSICAL_DRAWINGS } from '@/lib/artwork/kinds/classical';
import { EARTH_AND_ROCK_DRAWINGS } from '@/lib/artwork/kinds/earth-and-rock';
import { EAST_ASIAN_DRAWINGS } from '@/lib/artwork/kinds/east-asian';
import { EASTERN_CHURCH_DRAWINGS } from '@/lib/artwork/kinds/eastern-churches';
import { FORTIFICATION_DRAWINGS } from '@/lib/artwork/kinds/fortifications';
import { ISLAMIC_DRAWINGS } from '@/lib/artwork/kinds/islamic';
import { MODERNIST_DRAWINGS } from '@/lib/artwork/kinds/modernist';
import { RESIDENCE_DRAWINGS } from '@/lib/artwork/kinds/residences';
import { RUIN_DRAWINGS } from '@/lib/artwork/kinds/ruins';
import { SOUTHEAST_ASIAN_DRAWINGS } from '@/lib/artwork/kinds/southeast-asian';
import { TRANSPORT_DRAWINGS } from '@/lib/artwork/kinds/transport';
import { WESTERN_CHURCH_DRAWINGS } from '@/lib/artwork/kinds/western-churches';
import { createRandom, pickItem } from '@/lib/artwork/random';
import type { Cover } from '@/lib/artwork/scene/setting';
import type { PlaceKind } from '@/lib/types';

export const KIND_DRAWINGS: Record<PlaceKind, Variants> = {
  ...ANCIENT_DRAWINGS,
  ...CLASSICAL_DRAWINGS,
  ...EARTH_AND_ROCK_DRAWINGS,
  ...EAST_ASIAN_DRAWINGS,
  ...EASTERN_CHURCH_DRAWINGS,
  ...FORTIFICATION_DRAWINGS,
  ...ISLAMIC_DRAWINGS,
  ...MODERNIST_DRAWINGS,
  ...RESIDENCE_DRAWINGS,
  ...RUIN_DRAWINGS,
  ...SOUTHEAST_ASIAN_DRAWINGS,
  ...TRANSPORT_DRAWINGS,
  ...WESTERN_CHURCH_DRAWINGS,
};

/** Keyed by place id. */
export const COVERS: ReadonlyMap<string, Cover> = new Map(
  Object.entries({
    ...AFRICA_COVERS,
    ...AMERICAS_COVERS,
    ...CENTRAL_ASIA_COVERS,
    ...EAST_ASIA_COVERS,
    ...EASTERN_EUROPE_COVERS,
    ...MEDITERRANEAN_COVERS,
    ...NORTHERN_EUROPE_COVERS,
  }),
);

/** Returns the place's cover, or a variant of its kind. A `kind` that only a newer server knows is drawn as ruins. */
export function getDrawing({ id, kind }: { id: string; kind: PlaceKind }): Drawing {
  return COVERS.get(id) ?? pickItem(KIND_DRAWINGS[kind] ?? KIND_DRAWINGS.ruins, createRandom(`variant:${id}`));
}
