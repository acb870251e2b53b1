import { useTranslation } from 'react-i18next';

import { UnlockButton } from '@/components/paywall/unlock-button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function LockedStory() {
  const { t } = useTranslation();
  return (
    <Card p={16} gap={6}>
      <Text variant="rowTitle" role="heading" aria-level={2}>
        {t('place.lockedTitle')}
      </Text>
      <Text color="$muted" pb={8}>
        {t('place.lockedMessage')}
      </Text>
      <UnlockButton />
    </Card>
  );
}
