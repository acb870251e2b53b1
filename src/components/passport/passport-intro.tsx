import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BrowseButton } from '@/components/navigation/browse-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useIsSignedIn } from '@/hooks/use-travel';
import { findPlaces } from '@/lib/catalog-index';

import { UndatedStamp } from './undated-stamp';
import { WorldMap } from './world-map';

const NO_PLACE_IDS = new Set<string>();
/** The tilt of each sample stamp, and its vertical offset as a fraction of its size. */
const SAMPLE_LAYOUTS = [
  { rotate: '-8deg', offsetY: 0.14 },
  { rotate: '0deg', offsetY: -0.12 },
  { rotate: '8deg', offsetY: 0.16 },
];

function SampleStamps() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const size = useWindowDimensions().width * 0.28;
  const freeCoverIds = catalog.collections
    .filter(({ tier }) => tier === 'free')
    .map(({ coverPlaceId }) => coverPlaceId);
  const places = findPlaces(catalog, freeCoverIds);

  return (
    <XStack style={StyleSheet.absoluteFill} items="center" justify="center">
      {SAMPLE_LAYOUTS.map(({ rotate, offsetY }, index) => {
        const place = places[index];
        if (!place) return null;
        return (
          <View key={index} rotate={rotate} y={offsetY * size}>
            <UndatedStamp place={place} caption={t('passport.sampleDate')} size={size} />
          </View>
        );
      })}
    </XStack>
  );
}

/** Shows a guest or a user without visits what the passport will hold, and how to start it. */
export function PassportIntro() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();

  return (
    <Card pt={14}>
      <View>
        <WorldMap visited={NO_PLACE_IDS} />
        <SampleStamps />
      </View>
      <YStack gap={6} p={16}>
        <Text variant="cardTitle" role="heading" aria-level={2} text="center">
          {t(isSignedIn ? 'passport.emptyTitle' : 'passport.guestTitle')}
        </Text>
        <Text color="$muted" text="center" pb={10}>
          {t(isSignedIn ? 'passport.emptyMessage' : 'passport.guestMessage')}
        </Text>
        {isSignedIn ? <BrowseButton /> : <Button label={t('common.signIn')} onPress={() => openSignIn()} />}
      </YStack>
    </Card>
  );
}
