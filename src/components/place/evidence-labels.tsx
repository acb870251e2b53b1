import { XStack } from '@tamagui/stacks';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/ui/label';
import type { CatalogPlace } from '@/lib/types';

export function EvidenceLabels({ place }: { place: CatalogPlace }) {
  const { t } = useTranslation();
  const isUncertain = place.uncertainty !== 'none';
  if (!isUncertain && !place.reconstructed) return null;

  return (
    <XStack flexWrap="wrap" gap={5}>
      {isUncertain && (
        <Label
          text={t('place.uncertain')}
          icon={CircleQuestionMark}
          color="uncertain"
          background="uncertainBackground"
        />
      )}
      {place.reconstructed && (
        <Label
          text={t('place.reconstructed')}
          icon={Hammer}
          color="reconstructed"
          background="reconstructedBackground"
        />
      )}
    </XStack>
  );
}
