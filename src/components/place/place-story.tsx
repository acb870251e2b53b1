import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import Hammer from 'lucide-react-native/icons/hammer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { LocalizedText, Place } from '@/lib/types';
import type { ColorName } from '@/tamagui.config';

interface NoteCardProps {
  icon: LucideIcon;
  color: ColorName;
  heading: string;
  note: LocalizedText | null;
  footnote?: string;
}

function NoteCard({ icon, color, heading, note, footnote }: NoteCardProps) {
  if (!note) return null;
  return (
    <Card p={14} gap={6}>
      <XStack items="center" gap={8}>
        <Icon icon={icon} color={color} size={16} />
        <Text variant="metaStrong" role="heading" aria-level={2} color={`$${color}`} flex={1}>
          {heading}
        </Text>
      </XStack>
      <ContentText value={note} />
      {footnote !== undefined && <Text variant="meta">{footnote}</Text>}
    </Card>
  );
}

/** The role text and the notes that follow it. */
export function PlaceStory({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const { role, access } = place;

  return (
    <>
      {role && <ContentText variant="reading" px={4} pb={4} select="text" value={role} />}
      <NoteCard icon={Eye} color="visited" heading={t('place.lookForHeading')} note={place.lookFor} />
      <NoteCard
        icon={CircleQuestionMark}
        color="uncertain"
        heading={t('place.uncertainHeading')}
        note={place.uncertaintyNote}
        footnote={t(place.uncertainty === 'disputed' ? 'place.disputedLevel' : 'place.uncertainLevel')}
      />
      <NoteCard
        icon={Hammer}
        color="reconstructed"
        heading={t('place.rebuiltHeading')}
        note={place.reconstructionNote}
      />
      {access && (
        <NoteCard
          icon={TriangleAlert}
          color="accent"
          heading={t('place.accessHeading')}
          note={access.note}
          footnote={t('place.accessAsOf', {
            date: formatVisitDate({ visitDate: access.asOf, datePrecision: 'month' }),
          })}
        />
      )}
    </>
  );
}
