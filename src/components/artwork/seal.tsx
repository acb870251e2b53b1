import { GraphicView } from '@/components/artwork/graphic-view';
import { useArtworkScheme } from '@/components/artwork/use-artwork-scheme';
import { createSeal, type SealOptions } from '@/lib/artwork/stamp/seal';

interface SealProps extends SealOptions {
  size: number;
}

/** The rosette of a completed chapter or collection. Decorative: the caller provides the accessibility label. */
export function Seal({ hue, title, caption, numeral, size }: SealProps) {
  const scheme = useArtworkScheme();
  const seal = createSeal({ hue, title, caption, numeral }, scheme);
  return <GraphicView graphic={seal} style={{ width: size, height: size }} />;
}
