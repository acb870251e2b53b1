import {
  accent,
  addShade,
  copyLayers,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import {
  arch,
  battlement,
  dome,
  finial,
  horseshoeArch,
  onionDome,
  pointedArch,
  pointedDome,
  polygon,
  rect,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawChhatri, drawDomeRibs, drawPortal } from '@/lib/artwork/parts/islamic';

const domedMosque: Drawing = {
  material: 'stone',
  draw: () => [
    accent(finial(0, 70, 7), mirror(finial(29, 47, 5))),
    addShade(
      wall(rect(0, 30, 27, 13), mirror(rect(29, 22, 17, 7))),
      roof(onionDome(0, 43, 34, 28), mirror(onionDome(29, 29, 21, 19))),
    ),
    addShade(wall(rect(0, 0, 100, 24), mirror(trapezoid(52, 0, 9, 62, 6)))),
    roof(mirror(stack(rect(52, 23, 10.4, 1.8), 3, 19)), rect(0, 22.4, 96, 1.6)),
    opening(mirror(repeat(pointedArch(31, 0, 7, 16), 3, 10))),
    moveLayers(drawPortal(), 0, 0, 0.74),
    copyLayers(drawChhatri(), [-52, 62.6, 0.66], [52, 62.6, 0.66]),
  ],
};

const hypostyleMosque: Drawing = {
  material: 'sandstone',
  draw: () => [
    accent(finial(-32, 81, 7), finial(20, 48, 6)),
    addShade(
      wall(rect(-32, 64, 9, 13), battlement(-32, 0, 21, 68, 5), rect(20, 24, 26, 10)),
      roof(dome(-32, 77, 10, 5), pointedDome(20, 34, 26, 15), trapezoid(0, 23, 116, 7, 104)),
    ),
    wall(battlement(0, 0, 120, 25, 24)),
    roof(rect(-32, 58, 21, 3.6), rect(0, 0, 21, 22)),
    shade(rect(53, 0, 14, 22.6)),
    opening(
      horseshoeArch(0, 0, 14, 19),
      mirror(repeat(horseshoeArch(35, 0, 9, 15), 3, 14)),
      repeat(horseshoeArch(-33, 46, 4, 9), 2, 6.4),
      horseshoeArch(-33, 33, 4.6, 9),
      arch(-32.6, 70, 2.6, 5),
    ),
    line(mirror(repeat(rect(35, 0, 12, 18), 3, 14))),
  ],
};

const mausoleum: Drawing = {
  material: 'stone',
  draw: () => [
    accent(finial(0, 79, 8)),
    addShade(wall(rect(0, 36, 38, 15)), roof(pointedDome(0, 51, 42, 29))),
    line(drawDomeRibs(0, 51, 42, 29)),
    wall(rect(0, 0, 80, 37), rect(0, 0, 104, 4), mirror(rect(39, 0, 4, 43))),
    roof(rect(0, 35, 82, 2), mirror(onionDome(39, 43, 6, 7)), repeat(pointedArch(0, 44.4, 2.6, 5), 7, 5)),
    shade(rect(29, 4, 24, 31), rect(0, 0, 104, 2)),
    opening(mirror(stack(pointedArch(27, 6, 10, 12), 2, 14.6))),
    moveLayers(drawPortal(), 0, 2, 0.8),
  ],
};

const iwan: Drawing = {
  material: 'sandstone',
  foreground: 'plaza',
  draw: () => [
    wall(rect(0, 0, 122, 33)),
    roof(mirror(stack(repeat(rect(45, 2, 12, 13), 2, 14.4), 2, 15))),
    opening(mirror(stack(repeat(pointedArch(45, 2, 9, 11.6), 2, 14.4), 2, 15))),
    shade(polygon(30, 0, 42, 0, 36, 33, 30, 33)),
    moveLayers(drawPortal(), 0, 0, 1.25),
    addShade(
      wall(mirror(trapezoid(27.6, 0, 7, 80, 4.6))),
      roof(mirror(trapezoid(27.6, 70, 5, 4, 9), onionDome(27.6, 80, 6, 7), stack(rect(27.6, 20, 6.4, 2), 3, 18))),
    ),
  ],
};

const courtyardPalace: Drawing = {
  material: 'stone',
  foreground: 'pool',
  draw: () => [
    addShade(wall(rect(0, 34, 44, 22)), roof(trapezoid(0, 56, 52, 11, 10))),
    wall(rect(0, 0, 118, 35)),
    roof(trapezoid(0, 35, 124, 6, 114)),
    shade(rect(0, 32.4, 118, 2.6), rect(0, 54, 44, 2)),
    opening(
      horseshoeArch(0, 0, 20, 29),
      mirror(repeat(horseshoeArch(35, 0, 12, 22), 3, 15)),
      repeat(horseshoeArch(0, 44, 4.4, 8), 5, 7.4),
    ),
    line(mirror(repeat(rect(35, 0, 15, 31), 3, 15), repeat(polygon(35, 24, 37.4, 27, 35, 30, 32.6, 27), 9, 5))),
    accent(trapezoid(0, 0, 3, 4, 2), trapezoid(0, 4, 5, 2, 11)),
  ],
};

const minaret: Drawing = {
  material: 'sandstone',
  draw: () => [
    addShade(wall(battlement(0, 0, 84, 16, 16)), roof(pointedDome(26, 16, 20, 13))),
    addShade(
      wall(trapezoid(0, 0, 23, 66, 13), trapezoid(0, 64, 13, 5, 19), rect(0, 69, 19, 9)),
      roof(pointedDome(0, 79, 13, 9), rect(0, 77.6, 21, 2)),
    ),
    roof(generate(3, (index) => trapezoid(0, 24 + index * 17, 19.5 - index * 2.6, 3, 19 - index * 2.6))),
    line(stack(repeat(polygon(0, 31, 2.2, 35, 0, 39, -2.2, 35), 3, 4.4), 2, 16)),
    opening(
      repeat(pointedArch(0, 70.4, 2.6, 6), 4, 4.4),
      pointedArch(0, 0, 8, 15),
      mirror(repeat(pointedArch(27, 0, 5.4, 10), 3, 9)),
    ),
  ],
};

export const ISLAMIC_DRAWINGS = {
  mosque: [domedMosque, hypostyleMosque],
  mausoleum: [mausoleum],
  iwan: [iwan],
  'courtyard-palace': [courtyardPalace],
  minaret: [minaret],
} satisfies DrawingsByKind;
