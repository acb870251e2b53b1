import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { DistanceRow } from '@/components/place/distance-row';
import { Card } from '@/components/ui/card';
import { Hint } from '@/components/ui/hint';
import { ScreenScrollView } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { NEARBY_RESULT_LIMIT } from '@/lib/distance';
import type { SearchCenter } from '@/lib/nearby-search';

import { refreshDeviceLocation } from './use-device-location';
import { useNearbyPlaces } from './use-nearby-places';

const SKELETON_ROW_COUNT = 5;

export function NearbyListSkeleton() {
  return (
    <ScreenScrollView>
      <Skeleton>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Card key={index} flexDirection="row" mb="$rowGap">
            <SkeletonBlock width="31%" height={92} rounded={0} />
            <YStack flex={1} justify="center" gap={10} px={12}>
              <SkeletonBlock height={16} width="60%" />
              <SkeletonBlock height={11} width="80%" />
              <SkeletonBlock height={11} width="25%" />
            </YStack>
          </Card>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}

function OutOfRangeNote({ radiusKm }: { radiusKm: number }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <YStack role="status" px="$textMargin" pb={12} gap={2}>
      <SectionHeading px={0} pt={6}>
        {t('nearby.emptyTitle', { radius: formatDistance(radiusKm) })}
      </SectionHeading>
      <Text color="$muted">{t('nearby.emptyMessage')}</Text>
    </YStack>
  );
}

export function NearbyList({ center, radiusKm }: { center: SearchCenter; radiusKm: number }) {
  const { t } = useTranslation();
  const { entries, isInRange } = useNearbyPlaces(center, radiusKm);
  const { mutate: refreshPosition, isPending } = useMutation({ mutationFn: refreshDeviceLocation });
  const limitNote = (
    <View p="$cardMargin">
      <Hint icon={Info} text={t('nearby.resultLimit', { limit: NEARBY_RESULT_LIMIT })} />
    </View>
  );

  return (
    <ScreenList
      data={entries}
      scrollResetKey={String(radiusKm)}
      keyExtractor={({ place }) => place.id}
      refreshing={isPending}
      onRefresh={center.kind === 'device' ? () => refreshPosition() : undefined}
      ListHeaderComponent={isInRange ? null : <OutOfRangeNote radiusKm={radiusKm} />}
      ListFooterComponent={entries.length === NEARBY_RESULT_LIMIT ? limitNote : null}
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$rowGap">
          <DistanceRow {...item} />
        </View>
      )}
    />
  );
}
