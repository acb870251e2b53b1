import type { Drawing, Foreground } from '@/lib/artwork/drawing';
import type { Point } from '@/lib/artwork/geometry/shape';
import { pickItem, type Random } from '@/lib/artwork/random';
import { TIMES_OF_DAY, type ColorOverrides, type SceneBackdrop, type TimeOfDay } from '@/lib/artwork/scene/palette';
import type { TreeSpecies } from '@/lib/artwork/scene/trees';
import type { Backdrop } from '@/lib/types';

export interface Setting {
  timeOfDay: TimeOfDay;
  sun: Point;
  /** Mirrors the whole scene, which moves the sun to the right and keeps the shadows consistent with it. */
  isMirrored?: boolean;
  backdrop: SceneBackdrop;
  foreground: Foreground;
  trees?: TreeSpecies;
  colors?: ColorOverrides;
  /** Layers behind the monument that belong to the scene and are left out of the stamp. */
  drawScenery?: Drawing['draw'];
}

/** The drawing of one particular monument, with a composed setting instead of a random one. */
export interface Cover extends Drawing {
  setting: Setting;
}

const SUN_HEIGHTS: Record<TimeOfDay, number> = { dawn: 68, morning: 78, noon: 86, afternoon: 78, sunset: 66, dusk: 66 };

/** Sand-coloured walls have too little contrast against an orange sky. */
const COOL_TIMES_OF_DAY = ['dawn', 'morning', 'noon', 'dusk'] as const;

const TREE_SPECIES: Record<Backdrop, [TreeSpecies, ...TreeSpecies[]]> = {
  hills: ['broadleaf', 'broadleaf', 'cypress'],
  mountains: ['fir'],
  desert: ['palm'],
  forest: ['broadleaf'],
  coast: ['pine', 'broadleaf'],
};

export function createSetting(drawing: Drawing, backdrop: Backdrop, random: Random): Setting {
  const isSandColored = drawing.material === 'sandstone' || drawing.material === 'earth';
  const timeOfDay = pickItem<TimeOfDay>(isSandColored ? COOL_TIMES_OF_DAY : TIMES_OF_DAY, random);
  return {
    timeOfDay,
    sun: [random(-64, -48), SUN_HEIGHTS[timeOfDay] + random(-4, 6)],
    isMirrored: random(0, 1) < 0.5,
    backdrop,
    foreground: drawing.foreground ?? pickItem<Foreground>(['trail', 'trail', 'field'], random),
    trees: pickItem(TREE_SPECIES[backdrop], random),
  };
}
