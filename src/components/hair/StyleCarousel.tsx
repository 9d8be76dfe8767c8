import { useState, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselItemAnimation,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { spacing } from '../../constants/theme';
import { HAIR_STYLES, type HairStyle } from '../../data/hairStyles';
import type { HairImages } from '../../hooks/hair/useHairImages';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { playSelectionHaptic } from '../../services/common/haptics';
import { StyleCard } from './StyleCard';

/** The carousel's items. Null is "None", the person's own hair. */
export const STYLE_OPTIONS: (HairStyle | null)[] = [null, ...HAIR_STYLES];

const CARD_WIDTHS = { regular: 80, compact: 64 };
const LABEL_HEIGHT = 22;

/** Aligns the picture inside the first and the last card with the screen's gutter. */
const EDGE_INSET = spacing.gutter - spacing.xs;

interface StyleCarouselProps {
  carouselRef: RefObject<CarouselRef | null>;
  images: HairImages;
  styleColor: string | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The carousel's current item is the selected style, so a swipe selects as a tap does. */
export function StyleCarousel({
  carouselRef,
  images,
  styleColor,
  selectedIndex,
  onSelect,
}: StyleCarouselProps): ReactElement {
  const [initialIndex] = useState(selectedIndex);
  const [width, setWidth] = useState(0);
  const cardWidth = CARD_WIDTHS[useIsCompactHeight() ? 'compact' : 'regular'];
  const height = cardWidth + LABEL_HEIGHT;

  // The current position moves from the left edge to the right edge, so cards always fill the row.
  const shiftPerIndex = (width - 2 * EDGE_INSET - cardWidth) / (STYLE_OPTIONS.length - 1);
  const positionCard: CarouselItemAnimation = (relativeProgress, index) => {
    'worklet';
    const translateX =
      EDGE_INSET + (index - relativeProgress) * shiftPerIndex + relativeProgress * cardWidth;
    return { transform: [{ translateX }] };
  };

  const handleSnap = (index: number): void => {
    if (index === selectedIndex) return;
    playSelectionHaptic();
    onSelect(index);
  };

  return (
    <View
      role="radiogroup"
      aria-label="Hairstyle"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Carousel
          ref={carouselRef}
          data={STYLE_OPTIONS}
          defaultIndex={initialIndex}
          loop={false}
          snapMode="nearest"
          itemSize={cardWidth}
          itemAnimation={positionCard}
          animation={{ type: 'timing', duration: 250 }}
          onSnapToItem={handleSnap}
          style={{ width, height }}
          renderItem={({ item, index }) => (
            <StyleCard
              hairStyle={item}
              color={styleColor}
              headUri={item ? images.bareUri : images.ownHairUri}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          )}
        />
      )}
    </View>
  );
}
