import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { StatusFilter } from '@/lib/map-places';
import { FLOATING_SHADOW } from '@/tamagui.config';

interface NoMatchProps {
  status: StatusFilter;
  isOverMap: boolean;
  onClear: () => void;
}

/** Tells that no place matches the `status` filter. */
export function NoMatch({ status, isOverMap, onClear }: NoMatchProps) {
  const { t } = useTranslation();
  const title = t(`map.${status}Empty`);
  const clearButton = <Button variant="secondary" label={t('map.showAllPlaces')} onPress={onClear} />;

  return isOverMap ? (
    <Card role="status" mx="$cardMargin" p={16} gap={12} boxShadow={FLOATING_SHADOW}>
      <Text variant="rowTitle" text="center">
        {title}
      </Text>
      {clearButton}
    </Card>
  ) : (
    <ScreenScrollView>
      <EmptyState scene={{ kind: 'road', backdrop: 'mountains', hue: 158 }} title={title}>
        {clearButton}
      </EmptyState>
    </ScreenScrollView>
  );
}
