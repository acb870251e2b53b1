import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, YStack } from 'tamagui';

import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import type { CatalogPlace } from '@/lib/types';

import { openPlace } from './open-place';
import { PlaceStatus } from './place-status';
import { SaveButton } from './save-button';

interface PlaceRowProps {
  place: CatalogPlace;
  /** The story to open the place in. */
  collectionId?: string;
  /** The place's one-based position in its story. */
  position?: number;
  /** Replaces the date and country. */
  meta?: string;
  /** Replaces the `PlaceStatus` line. */
  status?: ReactNode;
  /** Replaces the `SaveButton`. */
  action?: ReactNode;
}

function PositionBadge({ position }: { position: number }) {
  return (
    <View
      position="absolute"
      t={6}
      l={6}
      minW={22}
      height={22}
      px={4}
      items="center"
      justify="center"
      rounded="$pill"
      bg="rgba(22, 22, 22, 0.78)"
      aria-hidden
    >
      <Text variant="captionStrong" color="white" maxFontSizeMultiplier={1.2}>
        {position}
      </Text>
    </View>
  );
}

export function PlaceRow({ place, collectionId, position, meta, status, action }: PlaceRowProps) {
  const { formatText, formatCountry } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const pictureWidth = width / fontScale < 360 ? 88 : 116;

  return (
    <Card flexDirection="row" items="center">
      <Touchable
        role="link"
        onPress={() => openPlace(place.id, collectionId)}
        style={{ flex: 1, flexDirection: 'row' }}
      >
        <View width={pictureWidth} minH={92}>
          <PlacePicture place={place} />
          {position !== undefined && <PositionBadge position={position} />}
        </View>
        <YStack flex={1} justify="center" gap={5} pl={12} py={10}>
          <YStack gap={1}>
            <ContentText variant="rowTitle" value={place.title} />
            <Text variant="meta">{meta ?? joinMeta(formatText(place.date), formatCountry(place.country))}</Text>
          </YStack>
          {status ?? <PlaceStatus place={place} />}
        </YStack>
      </Touchable>
      {action ?? <SaveButton place={place} />}
    </Card>
  );
}
