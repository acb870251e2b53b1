import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/ui/section-heading';
import { useCatalog } from '@/hooks/use-catalog';
import { findNearestPlaces } from '@/lib/distance';
import type { CatalogPlace } from '@/lib/types';

import { DistanceRow } from './distance-row';

/** About a day trip. */
const SEARCH_OPTIONS = { radiusKm: 100, limit: 3 };

export function ClosePlaces({ place }: { place: CatalogPlace }) {
  const { t } = useTranslation();
  const otherPlaces = useCatalog().activePlaces.filter(({ id }) => id !== place.id);
  const closePlaces = findNearestPlaces(otherPlaces, place, SEARCH_OPTIONS);
  if (closePlaces.length === 0) return null;

  return (
    <>
      <SectionHeading>{t('place.closeByHeading')}</SectionHeading>
      <YStack gap="$rowGap">
        {closePlaces.map((entry) => (
          <DistanceRow key={entry.place.id} {...entry} />
        ))}
      </YStack>
    </>
  );
}
