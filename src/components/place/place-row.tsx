import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

import { PictureRow } from '@/components/content/picture-row';
import { PlacePicture } from '@/components/content/place-picture';
import { Text } from '@/components/ui/text';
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
  return (
    <PictureRow
      picture={
        <>
          <PlacePicture place={place} />
          {position !== undefined && <PositionBadge position={position} />}
        </>
      }
      title={place.title}
      meta={meta ?? joinMeta(formatText(place.date), formatCountry(place.country))}
      status={status ?? <PlaceStatus place={place} />}
      action={action ?? <SaveButton place={place} />}
      onPress={() => openPlace(place.id, collectionId)}
    />
  );
}
