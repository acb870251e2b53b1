import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { computePremiumOffer } from '@/lib/premium-offer';

function Benefit({ text }: { text: string }) {
  return (
    <XStack items="center" gap={8}>
      <Icon icon={Check} color="visited" size={18} />
      <Text flex={1}>{text}</Text>
    </XStack>
  );
}

export function PremiumBenefits() {
  const { t } = useTranslation();
  const { collections, placeCount, countryCount } = computePremiumOffer(useCatalog());
  const countries = t('paywall.inCountries', { count: countryCount });

  return (
    <YStack gap={6} px={4}>
      <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
        {collections.length > 0 ? t('paywall.headline', { count: collections.length }) : t('paywall.productName')}
      </Text>
      {placeCount > 0 && <Benefit text={t('paywall.placeBenefit', { count: placeCount, countries })} />}
      <Benefit text={t('paywall.newJourneysBenefit')} />
      <Benefit text={t('paywall.stampsBenefit')} />
    </YStack>
  );
}
