import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/ui/section-heading';
import { useFormatters } from '@/hooks/use-formatters';
import type { CollectionItem } from '@/lib/passport/collection-items';
import type { JournalItem } from '@/lib/passport/journal';
import type { StampItem } from '@/lib/passport/stamp-pages';

import { StartedCollectionCard, UnstartedCollectionRow } from './collection-progress-card';
import { JournalEntry } from './journal-entry';
import { StampPageHeader, StampRow } from './stamp-page';

export type PassportItem = CollectionItem | StampItem | JournalItem;

export function PassportRow({ item }: { item: PassportItem }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();

  switch (item.type) {
    case 'startedCollection':
      return <StartedCollectionCard progress={item.progress} />;
    case 'unstartedHeading':
      return <SectionHeading pb={8}>{t('passport.unstarted')}</SectionHeading>;
    case 'unstartedCollection':
      return <UnstartedCollectionRow progress={item.progress} />;
    case 'stampYear':
      return <StampPageHeader page={item.page} />;
    case 'stampRow':
      return <StampRow cells={item.cells} isLastRow={item.isLastRow} />;
    case 'period':
      return (
        <SectionHeading pb={8} textTransform="capitalize">
          {formatVisitDate(item.period)}
        </SectionHeading>
      );
    case 'visit':
      return <JournalEntry visit={item.visit} place={item.place} />;
  }
}
