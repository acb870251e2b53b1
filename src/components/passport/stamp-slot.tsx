import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { openPlace } from '@/components/place/open-place';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PlaceStamp } from '@/components/visit/place-stamp';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import type { CatalogPlace } from '@/lib/types';

interface StampSlotProps {
  place: CatalogPlace;
  size: number;
  /** The story to open the place in. */
  collectionId?: string;
}

/** Links to `place` with its stamp, or with the outline of one until it is visited. */
export function StampSlot({ place, size, collectionId }: StampSlotProps) {
  const { t } = useTranslation();
  const title = useFormatters().formatText(place.title);
  const visits = useTravel((travel) => travel.visitsByPlaceId.get(place.id));

  return (
    <Touchable
      role="link"
      aria-label={visits ? undefined : `${title}, ${t('passport.notVisited')}`}
      onPress={() => openPlace(place.id, collectionId)}
    >
      {visits ? (
        <PlaceStamp place={place} visits={visits} size={size} />
      ) : (
        <View
          width={size}
          height={size}
          p={6}
          justify="center"
          rounded={size / 2}
          borderWidth={1.5}
          borderStyle="dashed"
          borderColor="$divider"
        >
          <Text variant="caption" text="center" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
