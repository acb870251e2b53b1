import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenList } from '@/components/ui/screen-list';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useProgress } from '@/hooks/use-progress';
import { useTravel } from '@/hooks/use-travel';
import { buildCollectionItems } from '@/lib/passport/collection-items';
import { buildJournal, EMPTY_JOURNAL_FILTER, type JournalFilter } from '@/lib/passport/journal';
import { buildStampItems, buildStampPages } from '@/lib/passport/stamp-pages';
import type { Progress } from '@/lib/progress';

import { JournalFilterSheet } from './journal-filter-sheet';
import { JournalFilters } from './journal-filters';
import { PassportIntro } from './passport-intro';
import { PassportRow, type PassportItem } from './passport-row';
import { PassportSummary } from './passport-summary';
import { useStampGrid } from './use-stamp-grid';

const SECTIONS = [
  { value: 'collections', labelKey: 'common.journeys' },
  { value: 'stamps', labelKey: 'passport.stamps' },
  { value: 'journal', labelKey: 'passport.journal' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

function usePassportItems(section: Section, progress: Progress, filter: JournalFilter): PassportItem[] {
  const catalog = useCatalog();
  const { columnCount } = useStampGrid();
  const visitById = useTravel((travel) => travel.visitById);
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);

  if (section === 'stamps') return buildStampItems(buildStampPages(catalog, progress, visitsByPlaceId), columnCount);
  if (section === 'journal') return buildJournal(catalog, [...visitById.values()], filter);
  return buildCollectionItems(progress);
}

function renderItem({ item }: { item: PassportItem }) {
  return (
    <View px="$cardMargin">
      <PassportRow item={item} />
    </View>
  );
}

export function PassportList() {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('collections');
  const [filter, setFilter] = useState(EMPTY_JOURNAL_FILTER);
  const [editedField, setEditedField] = useState<keyof JournalFilter | null>(null);
  const hasVisits = useTravel((travel) => travel.visitById.size > 0);
  const progress = useProgress();
  const visibleSection = hasVisits ? section : 'collections';
  const items = usePassportItems(visibleSection, progress, filter);

  const header = (
    <YStack px="$cardMargin" pb={6} gap={6}>
      {hasVisits ? <PassportSummary progress={progress} /> : <PassportIntro />}
      {hasVisits && (
        <Segments
          options={SECTIONS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
          value={section}
          onChange={setSection}
        />
      )}
      {visibleSection === 'journal' && <JournalFilters filter={filter} onEdit={setEditedField} />}
    </YStack>
  );

  const noMatchState = (
    <Card mx="$cardMargin" mt={6} p={16} gap={4}>
      <Text variant="rowTitle" role="heading" aria-level={2} text="center">
        {t('passport.noMatchTitle')}
      </Text>
      <Text color="$muted" text="center" pb={10}>
        {t('passport.noMatchMessage')}
      </Text>
      <Button variant="secondary" label={t('passport.clearFilters')} onPress={() => setFilter(EMPTY_JOURNAL_FILTER)} />
    </Card>
  );

  return (
    <>
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListEmptyComponent={visibleSection === 'journal' ? noMatchState : null}
      />
      {editedField !== null && (
        <JournalFilterSheet
          key={editedField}
          field={editedField}
          selectedValue={filter[editedField]}
          onSelect={(value) => setFilter({ ...filter, [editedField]: value })}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </>
  );
}
