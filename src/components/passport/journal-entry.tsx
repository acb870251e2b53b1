import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { PendingLabel } from '@/components/place/place-status';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openVisitForm } from '@/components/visit/open-visit-form';
import { VisitPhoto } from '@/components/visit/visit-photo';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import type { CatalogPlace, LocalVisit } from '@/lib/types';

const MAX_NOTE_LINE_COUNT = 8;

export function JournalEntry({ visit, place }: { visit: LocalVisit; place: CatalogPlace }) {
  const { t } = useTranslation();
  const { formatVisitDate, formatCountry } = useFormatters();

  return (
    <Card mb="$rowGap">
      <Touchable
        accessibilityHint={t('visit.editHint')}
        onPress={() => openVisitForm({ placeId: place.id, visitId: visit.id })}
      >
        {visit.photoKey !== null && (
          <View aspectRatio={3 / 2}>
            <VisitPhoto photoKey={visit.photoKey} />
          </View>
        )}
        <YStack p={12} gap={10}>
          <XStack items="center" gap={12}>
            <View width={56} height={56} self="flex-start" rounded="$label" overflow="hidden">
              <PlacePicture place={place} />
            </View>
            <YStack flex={1} gap={2}>
              <ContentText variant="rowTitle" value={place.title} />
              <Text variant="meta">{joinMeta(formatVisitDate(visit), formatCountry(place.country))}</Text>
              {visit.verifiedByLocation && <Label icon={MapPinCheck} color="visited" text={t('visit.verified')} />}
              {visit.isPending && <PendingLabel />}
            </YStack>
          </XStack>
          {visit.note !== null && (
            <Text variant="reading" px={2} numberOfLines={MAX_NOTE_LINE_COUNT}>
              {visit.note}
            </Text>
          )}
        </YStack>
      </Touchable>
    </Card>
  );
}
