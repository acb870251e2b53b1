import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { computeDiscountPercent } from '@/lib/premium-offer';
import type { Plan } from '@/services/billing';

const PlanLine = styled(XStack, { flexWrap: 'wrap', items: 'center', justify: 'space-between', columnGap: 8 });

function PlanCard({ plan, discountPercent, isSelected }: { plan: Plan; discountPercent: number; isSelected: boolean }) {
  const { t } = useTranslation();
  return (
    <Card
      flexDirection="row"
      items="center"
      gap={12}
      p={12}
      borderWidth={2}
      borderColor={isSelected ? '$accent' : '$surface'}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'muted'} size={22} />
      <YStack flex={1} gap={1}>
        <PlanLine>
          <Text variant="bodyStrong">{t(`paywall.${plan.period}Plan`)}</Text>
          <Text variant="bodyStrong" shrink={1}>
            {t(`paywall.${plan.period}Price`, { price: plan.price })}
          </Text>
        </PlanLine>
        <PlanLine>
          <Text variant="meta" shrink={1}>
            {t(`paywall.${plan.period}Renewal`)}
          </Text>
          {discountPercent > 0 && (
            <Text variant="metaStrong" color="$visited">
              {t('paywall.discount', { percent: discountPercent })}
            </Text>
          )}
        </PlanLine>
      </YStack>
    </Card>
  );
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: string;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  return (
    <YStack role="radiogroup" aria-label={t('paywall.plans')} gap="$rowGap">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(plan.id)}
          >
            <PlanCard plan={plan} discountPercent={computeDiscountPercent(plan, plans)} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </YStack>
  );
}
