import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ParagraphSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/store/use-connection';

interface TextPlaceholderProps {
  query: Pick<UseQueryResult, 'isFetching' | 'error' | 'refetch'>;
  lineCount: number;
}

/** Stands in for text that is not cached: a skeleton while it loads, else the reason and Retry. */
export function TextPlaceholder({ query, lineCount }: TextPlaceholderProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOffline = useIsOffline();
  if (query.isFetching) return <ParagraphSkeleton lineCount={lineCount} />;

  return (
    <Card flexDirection="row" flexWrap="wrap" items="center" columnGap={12} pl={14} py={4}>
      <Icon icon={CloudOff} color="muted" />
      <Text color="$muted" flex={1} minW={120} py={8}>
        {isOffline ? t('collection.textUnavailable') : formatError(query.error)}
      </Text>
      <Button variant="plain" label={t('common.retry')} onPress={query.refetch} />
    </Card>
  );
}
