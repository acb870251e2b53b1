import { XStack } from '@tamagui/stacks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import type { PlaceDistance } from '@/lib/distance';
import type { CatalogPlace } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

import { PlaceRow } from './place-row';
import { LockedLabel } from './place-status';

/** A place's row with its collection and how far away it is. */
export function DistanceRow({ place, distanceKm }: PlaceDistance<CatalogPlace>) {
  const { t } = useTranslation();
  const { formatText, formatDistance } = useFormatters();
  const collection = useCatalog().collectionById.get(place.collectionId);
  const isLocked = useIsLocked(place);
  const isVisited = useTravel((travel) => travel.visitsByPlaceId.has(place.id));
  return (
    <PlaceRow
      place={place}
      meta={collection && formatText(collection.title)}
      status={
        <XStack flexWrap="wrap" items="center" columnGap={10}>
          <Text variant="metaStrong" color="$accent">
            {formatDistance(distanceKm)}
          </Text>
          {isVisited && (
            <XStack>
              <Label icon={CircleCheck} color="visited" text={t('map.visited')} />
            </XStack>
          )}
          {isLocked && (
            <XStack>
              <LockedLabel />
            </XStack>
          )}
        </XStack>
      }
    />
  );
}
