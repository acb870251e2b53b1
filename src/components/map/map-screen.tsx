import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { StatusBanner } from '@/components/status/status-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useHasCatalog } from '@/hooks/use-catalog';

import { MapExplorer } from './map-explorer';

/** The Map tab. The map runs under the status bar, so only the states without a catalog have a header. */
export function MapScreen() {
  const { t } = useTranslation();
  if (useHasCatalog()) return <MapExplorer target={{}} hasBackButton={false} />;

  return (
    <Screen>
      <ScreenHeader title={t('common.map')} />
      <StatusBanner />
      <CatalogGate>{null}</CatalogGate>
    </Screen>
  );
}
