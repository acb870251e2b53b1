import { XStack } from '@tamagui/stacks';

import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row-group';
import { formatters } from '@/i18n/formatters';
import type { Plan } from '@/services/billing';

import { useFakeStore, type SubscriptionTerms } from '../billing/fake-store';
import {
  approvePurchase,
  cancelRenewal,
  declinePurchase,
  endSubscription,
  renewSubscription,
  startGracePeriod,
} from '../billing/store-events';

export type PanelAction = () => Promise<void> | void;

/** By button label. */
type PanelActions = Record<string, PanelAction>;

function getApprovalActions(plan: Plan): PanelActions {
  return { Approve: () => approvePurchase(plan), Decline: declinePurchase };
}

function getSubscriptionActions(terms: SubscriptionTerms): PanelActions {
  return {
    Renew: () => renewSubscription(terms),
    'Cancel renewal': () => cancelRenewal(terms),
    'Enter grace': () => startGracePeriod(terms),
    Refund: () => endSubscription(terms, 'refunded'),
    Expire: () => endSubscription(terms, 'expired'),
    Forget: () => void useFakeStore.setState({ subscription: null }),
  };
}

function describeTerms({ expiresAt, willRenew }: SubscriptionTerms): string {
  return `Until ${formatters.en.formatTimestamp(expiresAt)}, renewal ${willRenew ? 'on' : 'off'}`;
}

export function StoreEventButtons({ onAction }: { onAction: (action: PanelAction) => void }) {
  const { pendingPlan, subscription } = useFakeStore();
  const terms = subscription?.terms;

  function renderButtons(actions: PanelActions) {
    return (
      <XStack flexWrap="wrap" gap={8} p={12}>
        {Object.entries(actions).map(([label, action]) => (
          <Button key={label} isWide variant="secondary" label={label} onPress={() => onAction(action)} />
        ))}
      </XStack>
    );
  }

  return (
    <RowGroup title="Fake store: events">
      {pendingPlan && <Row title={`Purchase: ${pendingPlan.id}`} value="pending" />}
      {pendingPlan && renderButtons(getApprovalActions(pendingPlan))}
      {terms && (
        <Row title={`Subscription: ${terms.plan.id}`} value={terms.status} description={describeTerms(terms)} />
      )}
      {terms && renderButtons(getSubscriptionActions(terms))}
      {!pendingPlan && !terms && <Row title="No purchases" description="Subscribe, or use the Subscriber login" />}
    </RowGroup>
  );
}
