import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { Hint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFreshFix } from '@/hooks/use-fresh-fix';
import type { SavedGroup } from '@/lib/saved-groups';
import { useLocation } from '@/store/use-location';

import { SavedRow } from './saved-row';

function GroupHeader({ group: { collection, places } }: { group: SavedGroup }) {
  const { t } = useTranslation();
  if (!collection)
    return (
      <SectionHeading px="$textMargin" pb={12}>
        {t('saved.otherPlaces')}
      </SectionHeading>
    );

  return (
    <Touchable role="link" onPress={() => router.push(`/collections/${collection.id}`)}>
      <XStack minH={48} items="center" gap={6} px="$textMargin" py={8}>
        <ContentText
          variant="rowTitle"
          role="heading"
          aria-level={2}
          flex={1}
          maxFontSizeMultiplier={1.5}
          value={collection.title}
        />
        <Text variant="meta" maxFontSizeMultiplier={1.5}>
          {t('common.placeCount', { count: places.length })}
        </Text>
        <Icon icon={ChevronRight} color="muted" size={16} />
      </XStack>
    </Touchable>
  );
}

export function SavedList({ groups }: { groups: SavedGroup[] }) {
  const { t } = useTranslation();
  const lastFix = useLocation((state) => state.fix);
  const fix = useFreshFix() ?? lastFix;

  return (
    <ScreenList
      data={groups.flatMap((group) => [group, ...group.places])}
      keyExtractor={(item) => ('places' in item ? `group:${item.collection?.id}` : item.id)}
      getItemType={(item) => ('places' in item ? 'group' : 'place')}
      renderItem={({ item }) => ('places' in item ? <GroupHeader group={item} /> : <SavedRow place={item} fix={fix} />)}
      ListFooterComponent={
        <View px="$cardMargin" pt={8}>
          <Hint icon={Share} text={t('saved.exportHint')} />
        </View>
      }
    />
  );
}
