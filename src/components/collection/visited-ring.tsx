import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import type { CollectionProgress } from '@/lib/progress';

export function VisitedRing({ progress: { visitedCount, placeCount, isComplete } }: { progress: CollectionProgress }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.visitedOfTotal', { visited: visitedCount, total: placeCount })}>
      <ProgressRing fraction={visitedCount / placeCount}>
        {isComplete ? (
          <Icon icon={Check} color="visited" size={18} />
        ) : (
          <Text variant="metaStrong" color={visitedCount > 0 ? '$text' : '$muted'} maxFontSizeMultiplier={1.3}>
            {visitedCount}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}
