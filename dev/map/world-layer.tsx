import { getWorldSize, projectPoint, type MapCamera } from '@/lib/map-camera';

import { getWorldPath, PATH_WORLD_SIZE } from './world-paths';

/** Past this level the coastline is off by more than the view shows, and would put coastal places in the sea. */
const MAX_GEOGRAPHY_ZOOM = 11;
const GRID_CELL_PX = 48;
const GRID_LINE = 'rgba(128, 128, 128, 0.14) 1px, transparent 1px';

interface WorldLayerProps {
  camera: MapCamera;
  /** How far below the middle of the view the camera's center is, in pixels. */
  centerShift: number;
  colors: { land: string; water: string };
}

/** Land, lakes and rivers; at street level, a grid that moves with the camera. */
export function WorldLayer({ camera, centerShift, colors }: WorldLayerProps) {
  const worldSize = getWorldSize(camera.zoom);
  const origin = projectPoint(camera, { lat: 0, lng: 0 });
  const originY = origin.y + centerShift;

  if (camera.zoom > MAX_GEOGRAPHY_ZOOM) {
    const cellSize = GRID_CELL_PX * 2 ** (camera.zoom % 1);
    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          backgroundColor: colors.land,
          backgroundImage: `linear-gradient(${GRID_LINE}), linear-gradient(90deg, ${GRID_LINE})`,
          backgroundSize: `${cellSize}px ${cellSize}px`,
          backgroundPosition: `calc(50% + ${origin.x % cellSize}px) calc(50% + ${originY % cellSize}px)`,
        }}
      />
    );
  }

  // A second copy continues the world past the nearer end.
  const copyOffsets = [origin.x, origin.x + (origin.x > 0 ? -worldSize : worldSize)];
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute', background: colors.water }}>
      <svg x="50%" y="50%" overflow="visible">
        {copyOffsets.map((x, index) => (
          <g key={index} transform={`translate(${x} ${originY}) scale(${worldSize / PATH_WORLD_SIZE})`}>
            <path d={getWorldPath('land')} fill={colors.land} />
            <path d={getWorldPath('lakes')} fill={colors.water} />
            <path
              d={getWorldPath('rivers')}
              fill="none"
              stroke={colors.water}
              strokeWidth={camera.zoom / 3}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </g>
        ))}
      </svg>
    </svg>
  );
}
