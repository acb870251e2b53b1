import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { selectionAsync } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useLayoutEffect, useRef, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlaceRow } from '@/components/place/place-row';
import { PlaceStatus } from '@/components/place/place-status';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import { computeDistanceKm } from '@/lib/distance';
import type { CatalogPlace, Coordinates } from '@/lib/types';
import { useAccount } from '@/store/use-account';
import { showToast } from '@/store/use-toast';

function RemoveAction() {
  const { t } = useTranslation();
  // The inset keeps the colour from showing through the row's antialiased corners.
  return (
    <YStack width={132} m={1} ml={8} items="center" justify="center" gap={4} rounded="$card" bg="$accent" aria-hidden>
      <Icon icon={HeartOff} color="onAccent" />
      <Text variant="metaStrong" color="$onAccent" maxFontSizeMultiplier={1.5}>
        {t('saved.remove')}
      </Text>
    </YStack>
  );
}

function setSaved(placeId: string, isSaved: boolean): void {
  useAccount.getState().account?.actions.setSaved(placeId, isSaved);
}

/** A swipe or the heart removes the place, and a toast offers Undo. */
export function SavedRow({ place, fix }: { place: CatalogPlace; fix: Coordinates | null }) {
  const { t } = useTranslation();
  const { formatText, formatDistance } = useFormatters();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const isPending = useTravel(({ operations }) =>
    operations.some(({ kind, placeId }) => kind === 'setSaved' && placeId === place.id),
  );
  const title = formatText(place.title);

  // The list recycles a swiped row for another place.
  useLayoutEffect(() => swipeable.current?.reset(), [place.id]);

  // Unlike a finger, a mouse ends a swipe with a click, which must not open the place.
  const clickHandlers = { onClickCapture: (event: SyntheticEvent) => isSwiping.current && event.stopPropagation() };

  function removePlace() {
    isSwiping.current = false;
    void selectionAsync();
    setSaved(place.id, false);
    showToast(t('saved.removed', { title }), { label: t('common.undo'), onPress: () => setSaved(place.id, true) });
  }

  return (
    <View px="$cardMargin" pb="$rowGap" {...clickHandlers}>
      <Swipeable
        ref={swipeable}
        renderRightActions={() => <RemoveAction />}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableOpen={removePlace}
      >
        <PlaceRow
          place={place}
          status={
            <>
              {fix && (
                <Text variant="metaStrong" color="$accent">
                  {formatDistance(computeDistanceKm(fix, place))}
                </Text>
              )}
              <PlaceStatus place={place} isSavePending={isPending} />
            </>
          }
          action={
            <IconButton
              icon={Heart}
              variant="plain"
              color="accent"
              isFilled
              label={t('place.unsaveNamed', { title })}
              onPress={removePlace}
            />
          }
        />
      </Swipeable>
    </View>
  );
}
