import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../../theme/metrics';
import { Row } from '../../components/Flex';
import { Text } from '../../components/Text';

// The outer cells are half as wide, which centres each inner label on its time.
const TICKS = [
  { label: '00:00', flex: 1, alignItems: 'flex-start' },
  { label: '06:00', flex: 2, alignItems: 'center' },
  { label: '12:00', flex: 2, alignItems: 'center' },
  { label: '18:00', flex: 2, alignItems: 'center' },
  { label: '24:00', flex: 1, alignItems: 'flex-end' },
] as const;

export const TimeAxis = memo(function TimeAxis(): ReactElement {
  return (
    <Row style={{ paddingTop: SPACING.xs }}>
      {TICKS.map(({ label, ...style }) => (
        <View key={label} style={style}>
          <Text variant="micro" weight="regular" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
});
