import { View } from '@tamagui/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/artwork/illustration';
import { Stamp } from '@/components/artwork/stamp';
import { Card } from '@/components/ui/card';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { getPlaceHue } from '@/lib/catalog-index';
import { FLOATING_SHADOW } from '@/tamagui.config';

export const SIGN_IN_SCENE = { id: 'gate', kind: 'gate', backdrop: 'hills', hue: 18 } as const;

/** The place that led to Sign-in, or else the catalog's first cover, with the stamp that a visit would give. */
export function SignInHero({ placeId }: { placeId?: string }) {
  const catalog = useCatalog();
  const { formatText } = useFormatters();
  const [year] = useState(() => dayjs().format('YYYY'));
  const height = Math.min(200, useWindowDimensions().height * 0.22);
  const place = catalog.placeById.get(placeId ?? catalog.collections[0]?.coverPlaceId ?? '');
  const hue = place ? getPlaceHue(catalog, place) : SIGN_IN_SCENE.hue;

  return (
    <View mb={8} aria-hidden>
      <Card height={height}>
        <Illustration place={place ?? SIGN_IN_SCENE} hue={hue} />
      </Card>
      {place && (
        <View
          position="absolute"
          r={12}
          b={-14}
          p={4}
          rotate="4deg"
          rounded="$label"
          bg="$surface"
          boxShadow={FLOATING_SHADOW}
        >
          <Stamp
            place={place}
            collectionId={place.collectionId}
            hue={hue}
            title={formatText(place.title)}
            dateLabel={year}
            size={height * 0.5}
          />
        </View>
      )}
    </View>
  );
}
