import { GraphicView } from '@/components/artwork/graphic-view';
import { useArtworkScheme } from '@/components/artwork/use-artwork-scheme';
import { createStamp, type StampOptions } from '@/lib/artwork/stamp/stamp';

interface StampProps extends StampOptions {
  size: number;
}

/** The passport stamp of a visit. Decorative: the caller provides the accessibility label. */
export function Stamp({ place: { id, kind }, collectionId, hue, title, dateLabel, isVerified, size }: StampProps) {
  const scheme = useArtworkScheme();
  const stamp = createStamp({ place: { id, kind }, collectionId, hue, title, dateLabel, isVerified }, scheme);
  return <GraphicView graphic={stamp} style={{ width: size, height: size }} />;
}
