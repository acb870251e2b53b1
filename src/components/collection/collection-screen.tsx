import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { ContentText } from '@/components/content/content-text';
import { DownloadButton } from '@/components/downloads/download-button';
import { PlaceRow } from '@/components/place/place-row';
import { CollapsingBar, useCollapsingBar } from '@/components/ui/collapsing-bar';
import { ScreenList } from '@/components/ui/screen-list';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import { buildCollectionOutline, type OutlineItem } from '@/lib/collection-outline';
import { computeCollectionProgress } from '@/lib/progress';
import type { CatalogCollection } from '@/lib/types';
import { createCollectionQuery } from '@/services/content/content-queries';
import { useIsLocked } from '@/store/use-premium';

import { ChapterHeader } from './chapter-header';
import { CollectionHeader } from './collection-header';

const IMAGE_HEIGHT = 200;

export function CollectionScreen({ collection }: { collection: CatalogCollection }) {
  const { formatText } = useFormatters();
  const catalog = useCatalog();
  const isLocked = useIsLocked(collection);
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const { data: detail } = useQuery(createCollectionQuery(collection.id));
  const { isCollapsed, barHeight, imageHeight, handleScroll } = useCollapsingBar(IMAGE_HEIGHT);
  const [collapsedChapterIds, setCollapsedChapterIds] = useState<string[]>([]);
  const listRef = useRef<FlashListRef<OutlineItem>>(null);

  const progress = computeCollectionProgress(collection, visitsByPlaceId);
  const outline = buildCollectionOutline(catalog, progress, collapsedChapterIds);

  function toggleChapter(chapterId: string, { index, target }: ListRenderItemInfo<OutlineItem>) {
    // The rows above a sticky header collapse too, which would leave the list inside a later chapter.
    if (target === 'StickyHeader')
      void listRef.current?.scrollToIndex({ index, viewOffset: -barHeight, animated: false });
    setCollapsedChapterIds((ids) =>
      ids.includes(chapterId) ? ids.filter((id) => id !== chapterId) : [...ids, chapterId],
    );
  }

  function renderItem(itemInfo: ListRenderItemInfo<OutlineItem>) {
    const { item, target } = itemInfo;
    // A list that is laid out while another screen covers it can pin a header although it has not scrolled.
    if (target === 'StickyHeader' && !isCollapsed) return null;
    if (item.type === 'chapter') {
      return (
        <ChapterHeader
          progress={item.progress}
          chapterIndex={item.chapterIndex}
          isExpanded={item.isExpanded}
          onToggle={() => toggleChapter(item.progress.chapter.id, itemInfo)}
        />
      );
    }
    if (item.type === 'summary') {
      const summary = detail?.chapters.find(({ id }) => id === item.chapterId)?.summary;
      return (
        <View px="$textMargin" pb={10}>
          {summary && <ContentText color="$muted" value={summary} />}
        </View>
      );
    }
    return (
      <View px="$cardMargin" pb="$rowGap">
        <PlaceRow place={item.place} collectionId={collection.id} position={item.position} />
      </View>
    );
  }

  return (
    <YStack flex={1} bg="$background">
      <CollapsingBar
        title={formatText(collection.title)}
        isCollapsed={isCollapsed}
        action={!isLocked && <DownloadButton collectionId={collection.id} />}
      />
      <ScreenList
        ref={listRef}
        data={outline}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        stickyHeaderIndices={outline.flatMap(({ type }, index) => (type === 'chapter' ? index : []))}
        stickyHeaderConfig={{ offset: barHeight }}
        onScroll={handleScroll}
        ListHeaderComponent={<CollectionHeader progress={progress} imageHeight={imageHeight} />}
        // Cancels the gap that FlashList leaves under the header for the sticky offset.
        ListHeaderComponentStyle={{ marginBottom: -barHeight }}
      />
    </YStack>
  );
}
