import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { View as NativeView } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppMark } from '@/components/artwork/app-mark';
import { Illustration } from '@/components/artwork/illustration';
import { useArtworkScheme } from '@/components/artwork/use-artwork-scheme';
import { Text, type TextProps } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { getStampColors } from '@/lib/artwork/stamp/ink';
import { joinMeta } from '@/lib/localized-text';
import { listStartedCollections } from '@/lib/passport/collection-items';
import type { CollectionProgress, Progress } from '@/lib/progress';
import type { CatalogCollection } from '@/lib/types';
import { IMAGE_ASPECT_RATIO } from '@/services/share-image';

/** Every length in this file is for a card of this width, and is multiplied by `scale`. */
const BASE_WIDTH = 360;
const MAX_COLLECTION_COUNT = 3;
const DEFAULT_SCENE = { place: { id: 'castle', kind: 'castle', backdrop: 'hills' }, hue: 18 } as const;

/** One line that ignores the system's text size, so that the card is the same picture on every phone. */
function CardText({ size, ...props }: Omit<TextProps, 'size'> & { size: number }) {
  return (
    <Text
      // Tamagui applies props in order, so the sizes must follow the variant.
      {...props}
      allowFontScaling={false}
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      fontSize={size}
      lineHeight={size * 1.4}
    />
  );
}

/** The drawn cover of `collection`: it needs no photo credit, and does not reveal which places were visited. */
function CardCover({ collection }: { collection?: CatalogCollection }) {
  const place = useCatalog().placeById.get(collection?.coverPlaceId ?? '');
  return (
    <View flex={1}>
      <Illustration {...(collection && place ? { place, hue: collection.hue } : DEFAULT_SCENE)} />
    </View>
  );
}

function CollectionBar({ progress, scale }: { progress: CollectionProgress; scale: number }) {
  const { formatText } = useFormatters();
  const { collection, visitedCount, placeCount } = progress;
  const { ink } = getStampColors(collection.hue, useArtworkScheme());

  return (
    <YStack gap={3 * scale}>
      <XStack gap={8 * scale}>
        <CardText variant="metaStrong" size={12.5 * scale} flex={1}>
          {formatText(collection.title)}
        </CardText>
        <CardText variant="meta" size={12.5 * scale}>{`${visitedCount}/${placeCount}`}</CardText>
      </XStack>
      <XStack height={5 * scale} rounded={3 * scale} bg="$surfaceVariant">
        <View width={`${(visitedCount / placeCount) * 100}%`} rounded={3 * scale} style={{ backgroundColor: ink }} />
      </XStack>
    </YStack>
  );
}

function CardFooter({ linkUrl, scale }: { linkUrl?: string; scale: number }) {
  const { t } = useTranslation();
  return (
    <XStack items="flex-end" gap={12 * scale} pt={4 * scale}>
      <XStack flex={1} items="center" gap={8 * scale}>
        <AppMark size={34 * scale} />
        <YStack flex={1}>
          <CardText variant="rowTitle" size={16 * scale} color="$accent">
            Vikha
          </CardText>
          <CardText variant="caption" size={9 * scale}>
            {t('share.tagline')}
          </CardText>
        </YStack>
      </XStack>
      {linkUrl !== undefined && (
        <NativeView accessible role="img" aria-label={t('share.qrCode')}>
          <QRCode value={linkUrl} size={72 * scale} quietZone={6 * scale} ecl="L" />
        </NativeView>
      )}
    </XStack>
  );
}

interface ShareCardProps {
  progress: Progress;
  displayName: string | null;
  /** Shown as a QR code. */
  linkUrl?: string;
  width: number;
}

/** The user's progress as a picture. It holds the public name, collection titles and counts only. */
export function ShareCard({ progress, displayName, linkUrl, width }: ShareCardProps) {
  const { t } = useTranslation();
  const scale = width / BASE_WIDTH;
  const started = listStartedCollections(progress);
  const chapterCount = progress.completedChapterCount;
  const summary = joinMeta(
    started.length > 0 ? t('share.acrossCollections', { count: started.length }) : t('share.noVisits'),
    chapterCount > 0 && t('share.completedChapters', { count: chapterCount }),
  );

  return (
    <YStack width={width} height={width / IMAGE_ASPECT_RATIO} bg="$surface">
      <CardCover collection={started[0]?.collection} />
      <YStack px={20 * scale} pt={14 * scale} pb={16 * scale} gap={7 * scale}>
        <YStack pb={3 * scale}>
          <CardText variant="metaStrong" size={12.5 * scale} color="$accent">
            {displayName ?? t('share.passport')}
          </CardText>
          <CardText variant="title" size={26 * scale}>
            {t('share.placesVisited', { count: progress.placeCount })}
          </CardText>
          <CardText variant="meta" size={12.5 * scale}>
            {summary}
          </CardText>
        </YStack>
        {started.slice(0, MAX_COLLECTION_COUNT).map((entry) => (
          <CollectionBar key={entry.collection.id} progress={entry} scale={scale} />
        ))}
        <CardFooter linkUrl={linkUrl} scale={scale} />
      </YStack>
    </YStack>
  );
}
