import { YStack } from '@tamagui/stacks';
import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';

import { AppMark } from '@/components/artwork/app-mark';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { LinkRow } from '@/components/ui/link-row';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-formatters';
import { LEGAL_PAGES, openLegalPage } from '@/services/legal-pages';

const LABELS = [
  { name: 'uncertain', icon: CircleQuestionMark },
  { name: 'reconstructed', icon: Hammer },
] as const;

const CREDITS = [
  { name: 'Wikidata', descriptionKey: 'wikidataCredit', url: 'https://www.wikidata.org' },
  { name: 'Wikipedia', descriptionKey: 'wikipediaCredit', url: 'https://en.wikipedia.org' },
  { name: 'UNESCO World Heritage Centre', descriptionKey: 'unescoCredit', url: 'https://whc.unesco.org' },
  { name: 'Pleiades', descriptionKey: 'pleiadesCredit', url: 'https://pleiades.stoa.org' },
  { name: 'GeoNames', descriptionKey: 'geonamesCredit', url: 'https://www.geonames.org' },
  { name: 'Wikimedia Commons', descriptionKey: 'commonsCredit', url: 'https://commons.wikimedia.org' },
  { name: 'Natural Earth', descriptionKey: 'naturalEarthCredit', url: 'https://www.naturalearthdata.com' },
  { name: 'Literata', descriptionKey: 'fontCredit', url: 'https://fonts.google.com/specimen/Literata' },
  { name: 'Inter', descriptionKey: 'fontCredit', url: 'https://fonts.google.com/specimen/Inter' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen>
      <NavigationBar title={t('settings.about')} />
      <ScreenScrollView>
        <YStack items="center" gap={8} px={16} pt={8}>
          <AppMark size={76} />
          <Text variant="reading" text="center">
            {t('settings.nameOrigin')}
          </Text>
          <Text variant="meta">{t('settings.version', { version: Constants.expoConfig?.version })}</Text>
        </YStack>

        <SectionHeading>{t('settings.methodHeading')}</SectionHeading>
        <Card gap={10} p={14}>
          <Text>{t('settings.method')}</Text>
          <Text>{t('settings.methodAdvice')}</Text>
        </Card>

        <SectionHeading>{t('settings.labelsHeading')}</SectionHeading>
        <RowGroup>
          {LABELS.map(({ name, icon }) => (
            <YStack key={name} gap={8} p={14}>
              <Label text={t(`place.${name}`)} icon={icon} color={name} background={`${name}Background`} />
              <Text>{t(`settings.${name}Meaning`)}</Text>
            </YStack>
          ))}
        </RowGroup>

        <SectionHeading>{t('settings.creditsHeading')}</SectionHeading>
        <RowGroup>
          {CREDITS.map(({ name, descriptionKey, url }) => (
            <LinkRow
              key={name}
              title={name}
              description={t(`settings.${descriptionKey}`)}
              onPress={() => openBrowserAsync(url)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          {LEGAL_PAGES.map((page) => (
            <LinkRow key={page} title={t(`settings.${page}`)} onPress={() => openLegalPage(page, language)} />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
