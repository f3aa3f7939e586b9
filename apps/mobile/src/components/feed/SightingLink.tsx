import type { Sighting } from '@kievit/domain';
import { Touchable, type TouchableProps } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/join-details';
import { openSharedSighting } from '@/lib/open-sighting';
import type { FeedMark } from './FeedMarks';
import { useSightingTexts } from './useSightingTexts';

type SightingLinkProps = Pick<TouchableProps, 'style' | 'children'> & {
  sighting: Sighting;
  marks?: FeedMark[];
};

/** Opens the detail screen. A screen reader skips the children, so the hint repeats their content. */
export function SightingLink({ sighting, marks = [], ...touchable }: SightingLinkProps) {
  const { accessibilityLabel, countText, placeText } = useSightingTexts(sighting);
  const nowMs = useCurrentMinute();
  const age = useFormat().age(sighting.observedAt, nowMs);
  return (
    <Touchable
      label={accessibilityLabel}
      accessibilityHint={joinDetails([
        ...marks.map(({ label }) => label),
        countText,
        placeText,
        age,
        sighting.note,
      ])}
      onPress={() => openSharedSighting(sighting)}
      {...touchable}
    />
  );
}
