import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { BrowseButton } from '@/components/navigation/browse-button';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

/** For an unknown route or id. Until the catalog has loaded, an id is only unknown so far, so its states come first. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar />
      <CatalogGate>
        <ScreenScrollView>
          <EmptyState
            scene={{ kind: 'road', backdrop: 'hills', hue: 38 }}
            title={t('common.notFoundTitle')}
            message={t('common.notFoundMessage')}
          >
            <BrowseButton />
          </EmptyState>
        </ScreenScrollView>
      </CatalogGate>
    </Screen>
  );
}
