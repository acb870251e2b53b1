import { XStack, YStack } from '@tamagui/stacks';
import { openBrowserAsync } from 'expo-web-browser';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Source } from '@/lib/types';

function SourceRow({ source: { kind, citation, url } }: { source: Source }) {
  const { t } = useTranslation();
  const content = (
    <XStack items="center" gap={12} px={14} py={12}>
      <YStack flex={1} gap={2}>
        <Text variant="label" color="$muted">
          {t(`place.${kind}`)}
        </Text>
        <Text>{citation}</Text>
      </YStack>
      {url !== null && <Icon icon={ArrowUpRight} color="accent" size={18} />}
    </XStack>
  );
  if (url === null) return content;

  return (
    <Touchable role="link" onPress={() => openBrowserAsync(url)}>
      {content}
    </Touchable>
  );
}

export function SourceList({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('place.sourcesHeading')}</SectionHeading>
      <RowGroup>
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
      </RowGroup>
    </>
  );
}
