import { getDrawing } from '@/lib/artwork/catalog';
import { mixColors } from '@/lib/artwork/color';
import { compileDrawing, type CompiledDrawing } from '@/lib/artwork/drawing';
import { circle, horizontal, polyline } from '@/lib/artwork/geometry/primitives';
import type { Point } from '@/lib/artwork/geometry/shape';
import { move } from '@/lib/artwork/geometry/transforms';
import type { ColorScheme, Graphic, GraphicPath } from '@/lib/artwork/graphic';
import { createRandom, pickItem } from '@/lib/artwork/random';
import { FRAME_FACTORIES, type FrameLayout } from '@/lib/artwork/stamp/frames';
import { getStampColors, strokeShape, type StampColors } from '@/lib/artwork/stamp/ink';
import { fitText } from '@/lib/artwork/stamp/text-layout';
import type { PlaceKind } from '@/lib/types';

const MAX_TILT_DEGREES = 7;
/** The lowest y that the ends of an arc title reach. */
const ARC_TITLE_BOTTOM = -9;

export interface StampOptions {
  place: { id: string; kind: PlaceKind };
  collectionId: string;
  hue: number;
  title: string;
  dateLabel: string;
  isVerified?: boolean;
}

function getDrawingScale({ bounds, skyline }: CompiledDrawing, box: FrameLayout['drawingBox']): number {
  const { bottom, width, height, arcRadius = Infinity } = box;
  const centerX = (bounds.left + bounds.right) / 2;
  const overlapsTitle = (scale: number) =>
    skyline.some(([x, y]) => {
      const stampY = bottom + y * scale;
      return stampY > ARC_TITLE_BOTTOM && Math.hypot((x - centerX) * scale, stampY) > arcRadius;
    });

  let scale = Math.min(width / (bounds.right - bounds.left), height / bounds.top);
  while (overlapsTitle(scale)) scale *= 0.97;
  return scale;
}

function paintInInk(
  drawing: CompiledDrawing,
  box: FrameLayout['drawingBox'],
  { ink, surface }: StampColors,
): GraphicPath[] {
  const { paths, bounds } = drawing;
  const scale = getDrawingScale(drawing, box);
  const offsetX = (-scale * (bounds.left + bounds.right)) / 2;
  const transform = `translate(${offsetX.toFixed(2)} ${-box.bottom}) scale(${scale.toFixed(4)})`;

  return paths.flatMap(({ role, data }): GraphicPath[] => {
    const base = { d: data, transform };
    // A fill over a stroke hides the stroke's inner half, leaving the outline of the merged contours.
    const outline = { ...base, fill: 'none', stroke: ink, strokeWidth: 1.5 / scale };
    switch (role) {
      case 'wall':
        return [outline, { ...base, fill: surface }];
      case 'foliage':
      case 'accent':
        return [outline, { ...base, fill: mixColors(surface, ink, 0.4) }];
      case 'roof':
        return [{ ...outline, fill: mixColors(surface, ink, 0.75), strokeWidth: 0.5 / scale }];
      case 'line':
        return [{ ...outline, strokeWidth: 0.35 / scale }];
      case 'shade':
        return [{ ...base, fill: ink, fillOpacity: 0.25 }];
      case 'opening':
        return [{ ...base, fill: ink }];
    }
  });
}

function paintTick([x, y]: Point, { ink, surface }: StampColors): GraphicPath[] {
  return [
    strokeShape(circle(x, y, 8), surface, 1.6, ink),
    strokeShape(move(polyline(-3.4, 0, -1, -2.5, 3.5, 2.6), x, y), surface, 1.8),
  ];
}

export function createStamp(options: StampOptions, scheme: ColorScheme): Graphic {
  const { place, collectionId, hue, title, dateLabel, isVerified } = options;
  const colors = getStampColors(hue, scheme);
  const frame = pickItem(FRAME_FACTORIES, createRandom(`outline:${collectionId}`))();
  const tilt = createRandom(`tilt:${place.id}`)(-MAX_TILT_DEGREES, MAX_TILT_DEGREES);
  const { drawingBox, rules, texts } = frame.layouts
    .map((layout) => ({ ...layout, ...fitText(title, layout.title, colors.ink) }))
    .reduce((best, next) => (next.fontSize > best.fontSize ? next : best));

  return {
    viewBox: '-51 -51 102 102',
    transform: `rotate(${tilt.toFixed(1)})`,
    paths: [
      strokeShape(frame.outline, colors.ink, 1.8, colors.surface),
      strokeShape(rules, colors.ink, 0.6),
      ...paintInInk(compileDrawing(getDrawing(place).draw), drawingBox, colors),
      strokeShape(horizontal(0, drawingBox.bottom - 0.3, drawingBox.width + 2), colors.ink, 1.1),
      ...(isVerified ? paintTick(frame.tickCenter, colors) : []),
    ],
    texts: [...texts, ...fitText(dateLabel, frame.date, colors.ink).texts],
  };
}
