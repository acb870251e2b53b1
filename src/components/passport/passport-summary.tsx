import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import type { Progress } from '@/lib/progress';

import { WorldMap } from './world-map';

function Total({ count, unit }: { count: number; unit: 'place' | 'country' | 'chapter' | 'collection' }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unitLabel = t(`passport.${unit}Unit`, { count });
  return (
    <View accessible role="img" aria-label={`${count} ${unitLabel}`} style={{ flexGrow: 1, alignItems: 'center' }}>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {formatNumber(count)}
      </Text>
      <Text variant="meta">{unitLabel}</Text>
    </View>
  );
}

function TotalGroup({ title, children }: { title: string; children: ReactNode }) {
  const divider = <YStack flex={1} height={StyleSheet.hairlineWidth} bg="$divider" />;
  return (
    <YStack grow={1} minW={120} gap={2}>
      <XStack items="center" gap={8}>
        {divider}
        <Text variant="captionStrong" color="$muted" textTransform="uppercase" letterSpacing={0.8}>
          {title}
        </Text>
        {divider}
      </XStack>
      <XStack flexWrap="wrap" columnGap={8}>
        {children}
      </XStack>
    </YStack>
  );
}

export function PassportSummary({ progress }: { progress: Progress }) {
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const { t } = useTranslation();
  return (
    <Card pt={12} pb={14} gap={8}>
      <View accessible role="img" aria-label={t('passport.mapLabel')}>
        <WorldMap visited={visitsByPlaceId} />
      </View>
      <XStack flexWrap="wrap" columnGap={14} rowGap={12} px={12}>
        <TotalGroup title={t('passport.visited')}>
          <Total count={progress.placeCount} unit="place" />
          <Total count={progress.countryCount} unit="country" />
        </TotalGroup>
        <TotalGroup title={t('passport.completed')}>
          <Total count={progress.completedChapterCount} unit="chapter" />
          <Total count={progress.completedCollectionCount} unit="collection" />
        </TotalGroup>
      </XStack>
    </Card>
  );
}
