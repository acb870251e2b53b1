import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

function openCatalog(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function BrowseButton() {
  const { t } = useTranslation();
  return <Button label={t('common.browseJourneys')} onPress={openCatalog} />;
}
