import { YStack } from '@tamagui/stacks';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { SearchCenter } from '@/lib/nearby-search';

const CENTER_ICONS = { device: LocateFixed, point: MapPin, place: Landmark };

/** Names the search center. `center` is null while the device is being located. */
export function CenterCard({ center, onPress }: { center: SearchCenter | null; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();

  function getTitle() {
    if (!center) return t('nearby.locating');
    if (center.kind === 'place') return t('nearby.aroundPlace', { title: formatText(center.place.title) });
    return t(center.kind === 'point' ? 'nearby.aroundPoint' : 'nearby.aroundYou');
  }

  return (
    <Touchable onPress={onPress}>
      <Card flexDirection="row" minH={60} items="center" gap={12} px={14} py={10}>
        <Icon icon={CENTER_ICONS[center?.kind ?? 'device']} color="accent" />
        <YStack flex={1}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {getTitle()}
          </Text>
          {center?.kind === 'point' && (
            <Text
              variant="meta"
              maxFontSizeMultiplier={1.5}
            >{`${center.lat.toFixed(3)}, ${center.lng.toFixed(3)}`}</Text>
          )}
        </YStack>
        <Text variant="metaStrong" color="$accent" maxFontSizeMultiplier={1.5}>
          {t('nearby.change')}
        </Text>
      </Card>
    </Touchable>
  );
}
