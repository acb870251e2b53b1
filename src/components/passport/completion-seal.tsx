import { useTranslation } from 'react-i18next';

import { Seal } from '@/components/artwork/seal';
import { LabelledArtwork } from '@/components/visit/labelled-artwork';
import { useFormatters } from '@/hooks/use-formatters';
import { formatChapterNumeral } from '@/lib/roman-numeral';
import type { CatalogCollection } from '@/lib/types';

interface CompletionSealProps {
  collection: CatalogCollection;
  /** Null for the seal of the whole collection. */
  chapterIndex: number | null;
  size: number;
  onPress?: () => void;
}

export function CompletionSeal({ collection, chapterIndex, size, onPress }: CompletionSealProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const chapter = chapterIndex === null ? undefined : collection.chapters[chapterIndex];
  const numeral = chapterIndex === null ? undefined : formatChapterNumeral(chapterIndex);
  const title = formatText((chapter ?? collection).title);
  const caption = t(chapter ? 'visit.chapterComplete' : 'visit.collectionComplete');

  return (
    <LabelledArtwork label={`${caption}: ${title}`} onPress={onPress}>
      <Seal hue={collection.hue} title={title} caption={caption} numeral={numeral} size={size} />
    </LabelledArtwork>
  );
}
