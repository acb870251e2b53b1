import { useRef, type Dispatch, type MouseEvent, type PointerEvent, type SetStateAction, type WheelEvent } from 'react';

import { clampZoom, unprojectOffset, type MapCamera, type MapOffset } from '@/lib/map-camera';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 240;

/** Zooms by `zoomDelta` while the point at `from` moves to `to`. */
function transformCamera(camera: MapCamera, from: MapOffset, to: MapOffset, zoomDelta: number): MapCamera {
  const zoom = clampZoom(camera.zoom + zoomDelta);
  return { ...unprojectOffset({ ...unprojectOffset(camera, from), zoom }, { x: -to.x, y: -to.y }), zoom };
}

function measureDistance(from: MapOffset, to: MapOffset): number {
  return Math.max(1, Math.hypot(to.x - from.x, to.y - from.y));
}

interface MapGestureOptions {
  centerShift: number;
  setCamera: Dispatch<SetStateAction<MapCamera>>;
  onTap: (offset: MapOffset) => void;
}

/** Returns the DOM handlers for drag, pinch, wheel, double click and tap. */
export function useMapGestures({ centerShift, setCamera, onTap }: MapGestureOptions) {
  const offsetByPointerId = useRef(new Map<number, MapOffset>());
  const hasDragged = useRef(false);

  function getOffset({ currentTarget, clientX, clientY }: MouseEvent): MapOffset {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    return { x: clientX - left - width / 2, y: clientY - top - height / 2 - centerShift };
  }

  function zoomAround(offset: MapOffset, zoomDelta: number) {
    setCamera((camera) => transformCamera(camera, offset, offset, zoomDelta));
  }

  function releasePointer({ pointerId }: PointerEvent) {
    offsetByPointerId.current.delete(pointerId);
  }

  return {
    onPointerDown(event: PointerEvent) {
      hasDragged.current = false;
      offsetByPointerId.current.set(event.pointerId, getOffset(event));
    },
    onPointerMove(event: PointerEvent) {
      const from = offsetByPointerId.current.get(event.pointerId);
      const to = getOffset(event);
      if (!from || (!hasDragged.current && measureDistance(from, to) < DRAG_THRESHOLD_PX)) return;
      hasDragged.current = true;
      // Capturing also keeps a drag that started on a marker from clicking it.
      event.currentTarget.setPointerCapture(event.pointerId);
      offsetByPointerId.current.set(event.pointerId, to);

      const pivot = [...offsetByPointerId.current.values()].find((offset) => offset !== to);
      if (pivot) zoomAround(pivot, Math.log2(measureDistance(pivot, to) / measureDistance(pivot, from)));
      else setCamera((camera) => transformCamera(camera, from, to, 0));
    },
    onPointerUp: releasePointer,
    onPointerLeave: releasePointer,
    onWheel: (event: WheelEvent) => zoomAround(getOffset(event), -event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL),
    onDoubleClick: (event: MouseEvent) => zoomAround(getOffset(event), 1),
    onClick(event: MouseEvent) {
      if (!hasDragged.current) onTap(getOffset(event));
    },
  };
}
