import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentText } from '@/components/content/content-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet, type SheetRef } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import { listMapPlaces } from '@/lib/map-places';
import type { CatalogCollection } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

import { CollectionAvatar } from './collection-avatar';
import { useMapViewer } from './use-map-viewer';

interface CollectionOptionProps {
  collection?: CatalogCollection;
  isSelected: boolean;
  onPress: () => void;
}

function CollectionOption({ collection, isSelected, onPress }: CollectionOptionProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const isLocked = useIsLocked(collection ?? { tier: 'free' });
  const count = listMapPlaces(useCatalog(), useMapViewer(), { collection }).length;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <XStack items="center" gap={12} px="$textMargin" py={8}>
        <CollectionAvatar collection={collection} size={44} />
        <YStack flex={1}>
          {collection ? (
            <ContentText variant="rowTitle" value={collection.title} />
          ) : (
            <Text variant="rowTitle">{t('map.allJourneys')}</Text>
          )}
          <Text variant="meta">
            {joinMeta(
              collection && formatText(collection.region),
              t('common.placeCount', { count }),
              isLocked && t('common.premium'),
            )}
          </Text>
        </YStack>
        {isLocked && <Icon icon={Lock} color="muted" size={16} />}
        {isSelected && <Icon icon={Check} color="accent" />}
      </XStack>
    </Touchable>
  );
}

interface CollectionSheetProps {
  selectedId?: string;
  /** Called without a collection for all of them. */
  onSelect: (collection?: CatalogCollection) => void;
  onDismiss: () => void;
}

/** Presents itself when mounted. */
export function CollectionSheet({ selectedId, onSelect, onDismiss }: CollectionSheetProps) {
  const { t } = useTranslation();
  const { collections } = useCatalog();
  const { bottom } = useSafeAreaInsets();
  const sheetRef = useRef<SheetRef>(null);
  const dismissSheet = () => void sheetRef.current?.dismiss();

  function selectCollection(collection?: CatalogCollection) {
    onSelect(collection);
    dismissSheet();
  }

  const header = (
    <XStack items="center" pl="$textMargin" pr={4} pt={18} pb={4}>
      <Text variant="cardTitle" role="heading" aria-level={2} flex={1} maxFontSizeMultiplier={1.5}>
        {t('map.chooseJourney')}
      </Text>
      <IconButton icon={X} variant="plain" color="muted" label={t('common.close')} onPress={dismissSheet} />
    </XStack>
  );

  return (
    <Sheet ref={sheetRef} detents={[0.75]} initialDetentIndex={0} scrollable header={header} onDidDismiss={onDismiss}>
      <FlatList
        role="radiogroup"
        nestedScrollEnabled
        data={[undefined, ...collections]}
        keyExtractor={(collection) => collection?.id ?? ''}
        contentContainerStyle={{ paddingBottom: bottom + 12 }}
        renderItem={({ item }) => (
          <CollectionOption
            collection={item}
            isSelected={item?.id === selectedId}
            onPress={() => selectCollection(item)}
          />
        )}
      />
    </Sheet>
  );
}
