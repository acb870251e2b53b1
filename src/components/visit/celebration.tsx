import { Portal } from '@tamagui/portal';
import { YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Seal } from '@/components/artwork/seal';
import { NAVIGATION_BAR_HEIGHT } from '@/components/ui/navigation-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { CatalogContext, useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import type { Completion } from '@/lib/completions';
import { formatChapterNumeral } from '@/lib/roman-numeral';
import type { CatalogPlace, LocalVisit } from '@/lib/types';
import { endCelebration, useCelebration } from '@/store/use-celebration';

import { PlaceStamp } from './place-stamp';
import { StampPress } from './stamp-press';

const STEP_DURATION_MS = 2600;
const MODAL_DISMISSAL_MS = 350;
const CARD_WIDTH = 256;

function CelebrationCard({ title, subtitle, children }: { title: string; subtitle: string; children: ReactNode }) {
  useAnnouncement(`${title}: ${subtitle}`);
  return (
    <YStack
      role="status"
      width={CARD_WIDTH}
      items="center"
      gap={4}
      p={16}
      rounded="$sheet"
      bg="$surface"
      borderWidth={StyleSheet.hairlineWidth}
      borderColor="$divider"
      boxShadow="0 12px 48px rgba(0, 0, 0, 0.35)"
    >
      {children}
      <Text variant="rowTitle" text="center" pt={8} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="meta" text="center" maxFontSizeMultiplier={1.5}>
        {subtitle}
      </Text>
    </YStack>
  );
}

function SealCard({ completion: { hue, title, chapterIndex } }: { completion: Completion }) {
  const { t } = useTranslation();
  const titleText = useFormatters().formatText(title);
  const caption = t(chapterIndex === null ? 'visit.collectionComplete' : 'visit.chapterComplete');
  const numeral = chapterIndex === null ? undefined : formatChapterNumeral(chapterIndex);
  return (
    <CelebrationCard title={caption} subtitle={titleText}>
      <StampPress>
        <Seal hue={hue} title={titleText} caption={caption} numeral={numeral} size={196} />
      </StampPress>
    </CelebrationCard>
  );
}

interface CelebrationProps {
  place: CatalogPlace;
  visits: readonly LocalVisit[];
}

function CelebrationSequence({ place, visits, completions }: CelebrationProps & { completions: Completion[] }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const catalog = useCatalog();
  const { top } = useSafeAreaInsets();
  const fitsBesideBackButton = useWindowDimensions().width >= CARD_WIDTH + 2 * NAVIGATION_BAR_HEIGHT;
  const paddingTop = top + (fitsBesideBackButton ? 8 : NAVIGATION_BAR_HEIGHT);
  // Step 0 is the stamp; each later step is the seal of one completion.
  const [stepIndex, setStepIndex] = useState(0);
  const completion = completions[stepIndex - 1];

  useEffect(() => endCelebration, []);
  useEffect(() => {
    const advanceStep = stepIndex < completions.length ? () => setStepIndex(stepIndex + 1) : endCelebration;
    const timer = setTimeout(advanceStep, STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stepIndex, completions]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, { alignItems: 'center', paddingTop, pointerEvents: 'none' }]}
      >
        {completion ? (
          <SealCard key={completion.id} completion={completion} />
        ) : (
          <CelebrationCard title={t('visit.stampEarned')} subtitle={formatText(place.title)}>
            {/* On a phone the portal renders at its host, which is above the catalog's provider. */}
            <CatalogContext value={catalog}>
              <StampPress delayMs={MODAL_DISMISSAL_MS}>
                <PlaceStamp place={place} visits={visits} size={164} />
              </StampPress>
            </CatalogContext>
          </CelebrationCard>
        )}
      </Animated.View>
    </Portal>
  );
}

/** Presses a new stamp, then each seal that it earned, over Place however far that is scrolled. Touches pass through. */
export function Celebration({ place, visits }: CelebrationProps) {
  const celebration = useCelebration((state) => state.celebration);
  const isFocused = useIsFocused();
  if (!isFocused || celebration?.placeId !== place.id) return null;
  return <CelebrationSequence place={place} visits={visits} completions={celebration.completions} />;
}
