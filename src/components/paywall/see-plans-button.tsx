import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';

export function SeePlansButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  return <Button variant={variant} label={t('paywall.seePlans')} onPress={() => router.navigate('/paywall')} />;
}
