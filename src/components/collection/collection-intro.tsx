import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LocalizedText } from '@/lib/types';

export function CollectionIntro({ intro }: { intro: LocalizedText }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <YStack mb={-10}>
      <ContentText variant="reading" numberOfLines={isExpanded ? undefined : 3} value={intro} />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={{ paddingVertical: 12, marginTop: -10 }}
      >
        <Text variant="bodyStrong" color="$accent">
          {t(isExpanded ? 'collection.less' : 'collection.more')}
        </Text>
      </Touchable>
    </YStack>
  );
}
