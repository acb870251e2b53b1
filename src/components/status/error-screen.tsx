import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          scene={{ kind: 'colonnade', backdrop: 'coast', hue: 18 }}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
