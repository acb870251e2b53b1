import { XStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { CatalogCollection } from '@/lib/types';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from '@/tamagui.config';

import { CollectionAvatar } from './collection-avatar';
import { CollectionSheet } from './collection-sheet';

interface CollectionFilterProps {
  collection?: CatalogCollection;
  placeCount: number;
  onChange: (collection?: CatalogCollection) => void;
}

/** The pill that names what the map shows and opens the list of collections. */
export function CollectionFilter({ collection, placeCount, onChange }: CollectionFilterProps) {
  const { t } = useTranslation();
  const { formatText, formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = collection ? formatText(collection.title) : t('map.allJourneys');

  return (
    <>
      <Touchable
        aria-label={t('map.journeyFilter', { title, places: t('common.placeCount', { count: placeCount }) })}
        aria-expanded={isSheetOpen}
        onPress={() => setIsSheetOpen(true)}
        style={{ flexShrink: 1 }}
      >
        <XStack
          height={MIN_TOUCH_SIZE}
          items="center"
          gap={7}
          pl={7}
          pr={12}
          rounded="$pill"
          bg="$surface"
          boxShadow={FLOATING_SHADOW}
        >
          <CollectionAvatar collection={collection} size={30} />
          <Text variant="metaStrong" numberOfLines={1} maxFontSizeMultiplier={1.4} shrink={1}>
            {title}
          </Text>
          <Text variant="metaStrong" color="$accent" maxFontSizeMultiplier={1.4}>
            {formatNumber(placeCount)}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </XStack>
      </Touchable>
      {isSheetOpen && (
        <CollectionSheet selectedId={collection?.id} onSelect={onChange} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
