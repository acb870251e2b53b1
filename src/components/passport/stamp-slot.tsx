import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { openPlace } from '@/components/place/open-place';
import { LabelledArtwork } from '@/components/visit/labelled-artwork';
import { PlaceStamp } from '@/components/visit/place-stamp';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import type { CatalogPlace } from '@/lib/types';

import { UndatedStamp } from './undated-stamp';

interface StampSlotProps {
  place: CatalogPlace;
  size: number;
  /** The story to open the place in. */
  collectionId?: string;
}

/** Links to `place` with its stamp, which is faded until the place is visited. */
export function StampSlot({ place, size, collectionId }: StampSlotProps) {
  const { t } = useTranslation();
  const title = useFormatters().formatText(place.title);
  const visits = useTravel((travel) => travel.visitsByPlaceId.get(place.id));
  const handlePress = () => openPlace(place.id, collectionId);
  if (visits) return <PlaceStamp place={place} visits={visits} size={size} onPress={handlePress} />;

  return (
    <LabelledArtwork label={`${title}, ${t('passport.notVisited')}`} onPress={handlePress}>
      <View opacity={0.25}>
        <UndatedStamp place={place} caption={t('passport.notYet')} size={size} />
      </View>
    </LabelledArtwork>
  );
}
