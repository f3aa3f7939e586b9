import type { SpeciesMedia, SpeciesSummary } from '@kievit/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PictureViewer, type ViewerPicture } from '@/components/photos/PictureViewer';
import { SpeciesDrawing } from '@/components/species/SpeciesDrawing';
import { useFailedUrls } from '@/components/species/useFailedUrls';
import { Column, Row, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { buildSlides, type Slide } from '@/lib/species-pictures';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';
import { CarouselSlide, getFullSizeUrl } from './CarouselSlide';
import { CreditLines, formatCredit, MediaCredit } from './MediaCredit';

const ASPECT_RATIO = 1.15;
const MAX_HEIGHT = 420;

function PageDots({ pageCount, activeIndex }: { pageCount: number; activeIndex: number }) {
  return (
    <Row gap={5} aria-hidden style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </Row>
  );
}

interface SpeciesCarouselProps {
  species: SpeciesSummary;
  /** Undefined until the species' details have loaded. */
  media: SpeciesMedia[] | undefined;
  /** Round buttons in the bottom right corner. */
  actions: ReactNode;
}

export function SpeciesCarousel({ species, media, actions }: SpeciesCarouselProps) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const [scrollIndex, setScrollIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { failedUrls, addFailedUrl } = useFailedUrls();

  // The estimate avoids an empty first frame; onLayout corrects it.
  const estimatedWidth = useSafeAreaFrame().width - 2 * space.gutter;
  const [width, setWidth] = useState(estimatedWidth);
  const height = Math.min(width / ASPECT_RATIO, MAX_HEIGHT);
  const slides = buildSlides(species, media, failedUrls);
  const activeIndex = Math.max(0, Math.min(scrollIndex, slides.length - 1));
  const activeSlide = slides[activeIndex];

  const getLabel = ({ kind }: Slide, index: number) =>
    t('pictureLabel', {
      kind: t(`kinds.${kind}`),
      name: format.species(species),
      position: index + 1,
      total: slides.length,
    });
  const toViewerPicture = (slide: Slide, index: number): ViewerPicture => {
    const label = getLabel(slide, index);
    if (slide.kind === 'drawing') {
      const element = <SpeciesDrawing species={species} style={StyleSheet.absoluteFill} />;
      return { label, element, caption: t('credits.drawingLicence') };
    }
    return { label, source: getFullSizeUrl(slide.url), caption: slide.media && formatCredit(slide.media, t) };
  };

  return (
    <View>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || estimatedWidth)}
      >
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {slides.map((slide, index) => (
            <Touchable
              key={slide.url ?? slide.kind}
              label={getLabel(slide, index)}
              accessibilityHint={t('pictureHint')}
              onPress={() => setViewerIndex(index)}
              style={{ width, height }}
            >
              <CarouselSlide species={species} slide={slide} onError={addFailedUrl} />
            </Touchable>
          ))}
        </ScrollView>
        {activeSlide?.kind === 'illustration' && <View style={styles.outline} />}
        {slides.length > 1 && <PageDots pageCount={slides.length} activeIndex={activeIndex} />}
        <Row style={styles.actions}>{actions}</Row>
      </View>
      <Column justify="center" style={styles.credit}>
        {activeSlide?.media && <MediaCredit media={activeSlide.media} />}
        {activeSlide?.kind === 'drawing' && (
          <CreditLines author={t('credits.drawingAuthor')} licence={t('credits.drawingLicence')} />
        )}
      </Column>
      {viewerIndex !== null && (
        <PictureViewer
          pictures={slides.map(toViewerPicture)}
          initialIndex={viewerIndex}
          onIndexChange={(index) => scrollRef.current?.scrollTo({ x: index * width, animated: false })}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.gutter, overflow: 'hidden', borderRadius: radius.photo },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.photo,
    pointerEvents: 'none',
  },
  dots: {
    position: 'absolute',
    bottom: 12,
    left: space.margin,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.handle },
  activeDot: { width: 16, backgroundColor: colors.azure },
  credit: { minHeight: TOUCH_TARGET, marginTop: 2, paddingHorizontal: space.margin },
  actions: { position: 'absolute', right: 12, bottom: 12 },
});
