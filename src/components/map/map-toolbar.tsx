import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { navigateBack, NAVIGATION_BAR_HEIGHT } from '@/components/ui/navigation-bar';
import { useIsSignedIn } from '@/hooks/use-travel';
import type { MapFilter } from '@/lib/map-places';

import { CollectionFilter } from './collection-filter';
import { STATUS_CHIPS_HEIGHT, StatusChips } from './status-chips';

export const MAP_TOOLBAR_HEIGHT = NAVIGATION_BAR_HEIGHT + STATUS_CHIPS_HEIGHT;

interface MapToolbarProps {
  hasBackButton: boolean;
  filter: MapFilter;
  placeCount: number;
  isListShown: boolean;
  onFilterChange: (change: MapFilter) => void;
  onToggleList: () => void;
}

export function MapToolbar({
  hasBackButton,
  filter,
  placeCount,
  isListShown,
  onFilterChange,
  onToggleList,
}: MapToolbarProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <XStack height={NAVIGATION_BAR_HEIGHT} items="center" gap={8} px="$cardMargin" pointerEvents="box-none">
        {hasBackButton && (
          <IconButton icon={ChevronLeft} variant="floating" label={t('common.back')} onPress={navigateBack} />
        )}
        <XStack flex={1} pointerEvents="box-none">
          <CollectionFilter
            collection={filter.collection}
            placeCount={placeCount}
            onChange={(collection) => onFilterChange({ collection })}
          />
        </XStack>
        <IconButton
          icon={isListShown ? MapIcon : List}
          variant="floating"
          label={t(isListShown ? 'map.showMap' : 'map.showList')}
          onPress={onToggleList}
        />
      </XStack>
      {isSignedIn && <StatusChips value={filter.status} onChange={(status) => onFilterChange({ status })} />}
    </>
  );
}
