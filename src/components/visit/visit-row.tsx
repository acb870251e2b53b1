import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PendingLabel } from '@/components/place/place-status';
import { Icon } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { LocalVisit } from '@/lib/types';

import { openVisitForm } from './open-visit-form';
import { PhotoThumbnail } from './photo-thumbnail';

/** Opens `visit` for editing. A row without a `stamp` is compact. */
export function VisitRow({ visit, stamp }: { visit: LocalVisit; stamp?: ReactNode }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const photo = visit.photoKey !== null && <PhotoThumbnail photoKey={visit.photoKey} />;
  // Between a stamp and a photo, a narrow screen leaves too little width for the text.
  const isPhotoBelow = Boolean(stamp) && width / fontScale < 380;

  return (
    <Touchable
      accessibilityHint={t('visit.editHint')}
      onPress={() => openVisitForm({ placeId: visit.placeId, visitId: visit.id })}
    >
      <XStack minH={48} items="center" gap={12} pl={14} pr={12} py={stamp ? 12 : 8}>
        {stamp}
        <YStack flex={1} gap={3}>
          <Text variant="bodyStrong">{formatVisitDate(visit)}</Text>
          {visit.note !== null && (
            <Text variant="meta" numberOfLines={stamp ? 3 : 1}>
              {visit.note}
            </Text>
          )}
          {visit.verifiedByLocation && <Label icon={MapPinCheck} color="visited" text={t('visit.verified')} />}
          {visit.isPending && <PendingLabel />}
          {isPhotoBelow && photo}
        </YStack>
        {photo && !isPhotoBelow ? photo : <Icon icon={ChevronRight} color="muted" size={18} />}
      </XStack>
    </Touchable>
  );
}
