import { YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePurchaseNotice } from '@/hooks/use-purchase-notice';

const WAITING_STYLE = {
  role: 'status',
  icon: Hourglass,
  color: 'uncertain',
  background: '$uncertainBackground',
} as const;
const ERROR_STYLE = { role: 'alert', icon: CircleAlert, color: 'accent', background: '$surface' } as const;

const NOTICE_STYLES = {
  pending: WAITING_STYLE,
  undelivered: WAITING_STYLE,
  failed: ERROR_STYLE,
  declined: ERROR_STYLE,
  storeUnreachable: ERROR_STYLE,
  receiptRefused: ERROR_STYLE,
  subscriptionInUse: ERROR_STYLE,
  nothingToRestore: { role: 'status', icon: Info, color: 'reconstructed', background: '$reconstructedBackground' },
  restored: { role: 'status', icon: CircleCheck, color: 'visited', background: '$surface' },
} as const;

/** Says how the latest purchase or restore stands, and what to do next. */
export function PurchaseNotice() {
  const { t } = useTranslation();
  const kind = usePurchaseNotice();
  const title = kind ? t(`paywall.${kind}Title`) : undefined;
  useAnnouncement(title);
  if (!kind) return null;

  const { role, icon, color, background } = NOTICE_STYLES[kind];
  return (
    <Card role={role} flexDirection="row" gap={12} p={14} bg={background}>
      <Icon icon={icon} color={color} size={22} />
      <YStack flex={1} gap={2}>
        <Text variant="bodyStrong" color={`$${color}`}>
          {title}
        </Text>
        <Text variant="meta" color="$text">
          {t(`paywall.${kind}Message`)}
        </Text>
      </YStack>
    </Card>
  );
}
