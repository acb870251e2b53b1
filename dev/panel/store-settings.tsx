import { View } from '@tamagui/core';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row-group';
import { Segments } from '@/components/ui/segments';
import type { PurchaseResult } from '@/services/billing';

import { useFakeStore } from '../billing/fake-store';

const PURCHASE_OPTIONS: { value: PurchaseResult['status']; label: string }[] = [
  { value: 'purchased', label: 'Succeed' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
  { value: 'failed', label: 'Fail' },
];

export function StoreSettings() {
  const { nextPurchaseStatus, arePlansAvailable } = useFakeStore();
  return (
    <RowGroup title="Fake store: purchases">
      <View p={6}>
        <Segments
          options={PURCHASE_OPTIONS}
          value={nextPurchaseStatus}
          onChange={(status) => useFakeStore.setState({ nextPurchaseStatus: status })}
        />
      </View>
      <Row
        role="checkbox"
        aria-checked={arePlansAvailable}
        title="Plans available"
        description="Applies when the Paywall next loads them"
        accessory={<Icon icon={arePlansAvailable ? SquareCheck : Square} color="accent" />}
        onPress={() => useFakeStore.setState({ arePlansAvailable: !arePlansAvailable })}
      />
    </RowGroup>
  );
}
