import { GraphicView } from '@/components/artwork/graphic-view';
import { createAppMark } from '@/lib/artwork/app-mark';

export function AppMark({ size }: { size: number }) {
  return <GraphicView graphic={createAppMark({ hasTile: true })} style={{ width: size, height: size }} />;
}
