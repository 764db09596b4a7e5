import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { RADII, SPACING } from '../../theme/metrics';
import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { TabIndicator } from './TabIndicator';

interface SegmentedTabBarProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const Track = styled.View`
  margin: 0px ${SPACING.lg}px ${SPACING.sm}px;
  padding: ${SPACING.xs}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

export function SegmentedTabBar({ labels, selectedIndex, onSelect }: SegmentedTabBarProps): ReactElement {
  const { shadows } = useTheme();
  const [layout, handleLayout] = useLayout();
  return (
    <Track style={{ boxShadow: shadows.card }}>
      <Row role="tablist" onLayout={handleLayout}>
        {labels.map((label, index) => (
          <Tab key={label} role="tab" aria-selected={index === selectedIndex} onPress={() => onSelect(index)}>
            <Text variant="label">{label}</Text>
          </Tab>
        ))}
        {layout && <TabIndicator labels={labels} selectedIndex={selectedIndex} barWidth={layout.width} />}
      </Row>
    </Track>
  );
}
