import type { Drawing, Foreground } from '@/lib/artwork/drawing';
import type { Point } from '@/lib/artwork/geometry/shape';
import { pickItem, type Random } from '@/lib/artwork/random';
import { TIMES_OF_DAY, type ColorOverrides, type TimeOfDay } from '@/lib/artwork/scene/palette';
import type { TreeSpecies } from '@/lib/artwork/scene/trees';
import type { Backdrop } from '@/lib/types';

export interface Setting {
  timeOfDay: TimeOfDay;
  sun: Point;
  backdrop: Backdrop;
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

const SUN_HEIGHTS: Record<TimeOfDay, number> = { dawn: 50, morning: 72, noon: 86, afternoon: 68, sunset: 46, dusk: 44 };

const TREE_SPECIES: Record<Backdrop, [TreeSpecies, ...TreeSpecies[]]> = {
  hills: ['broadleaf', 'cypress'],
  mountains: ['fir'],
  desert: ['palm'],
  forest: ['broadleaf'],
  coast: ['pine', 'broadleaf'],
};

export function createSetting(drawing: Drawing, backdrop: Backdrop, random: Random): Setting {
  const timeOfDay = pickItem(TIMES_OF_DAY, random);
  return {
    timeOfDay,
    sun: [random(-62, -34), SUN_HEIGHTS[timeOfDay] + random(-4, 6)],
    backdrop,
    foreground: drawing.foreground ?? pickItem<Foreground>(['trail', 'trail', 'field'], random),
    trees: pickItem(TREE_SPECIES[backdrop], random),
  };
}
