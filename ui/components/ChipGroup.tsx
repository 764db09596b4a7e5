import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { RADII, SPACING } from '../../theme/metrics';
import { useLayout } from '../hooks/useLayout';
import { Row } from './Flex';
import { GradientFill } from './GradientFill';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 220;

interface ChipOption<Key> {
  key: Key;
  label: string;
  icon?: IconGlyph;
}

interface ChipGroupProps<Key> {
  label: string;
  options: readonly ChipOption<Key>[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
  /** For chips over the map. */
  isFloating?: boolean;
}

const Chip = styled(Row)<{ $isFloating: boolean }>`
  max-width: ${MAX_CHIP_WIDTH}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $isFloating }) => theme.colors[$isFloating ? 'floatingSurface' : 'surface']};
`;

/** A full-width, scrolling row of single-choice chips. The selected chip is scrolled into view. */
export function ChipGroup<Key extends string>({
  label,
  options,
  selectedKey,
  onSelect,
  isFloating = false,
}: ChipGroupProps<Key>): ReactElement {
  const { shadows } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, handleViewportLayout] = useLayout();
  const [centerXByKey, setCenterXByKey] = useState<Record<string, number>>({});
  const selectedCenterX = selectedKey === undefined ? undefined : centerXByKey[selectedKey];
  const viewportWidth = viewport?.width;

  useEffect(() => {
    if (selectedCenterX !== undefined && viewportWidth !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - viewportWidth / 2) });
    }
  }, [selectedCenterX, viewportWidth]);

  function recordChipCenter(key: Key, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCenterXByKey((previous) => ({ ...previous, [key]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleViewportLayout}
      // The vertical padding keeps the chips' shadows from being clipped, and the margin cancels it.
      style={{ flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.sm }}
      contentContainerStyle={{
        gap: SPACING.sm,
        paddingHorizontal: isFloating ? SPACING.md : SPACING.lg,
        paddingVertical: SPACING.sm,
      }}
    >
      {options.map((option) => {
        const isSelected = option.key === selectedKey;
        const color = isSelected ? 'onAccent' : 'textHeading';
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.key)}
            onLayout={(event) => recordChipCenter(option.key, event)}
            style={{ justifyContent: 'center' }}
          >
            <Chip $gap="sm" $isFloating={isFloating} style={isFloating && { boxShadow: shadows.floating }}>
              {isSelected && <GradientFill gradient="selected" radius={RADII.pill} />}
              {option.icon && <Icon glyph={option.icon} size="sm" color={color} />}
              <Text variant="label" color={color} numberOfLines={1}>
                {option.label}
              </Text>
            </Chip>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
