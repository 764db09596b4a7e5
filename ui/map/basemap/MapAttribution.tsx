import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';

export function MapAttribution(): ReactElement {
  return (
    <View pointerEvents="none" style={{ flexShrink: 1, paddingHorizontal: SPACING.sm }}>
      <Text variant="micro" weight="regular" color="textBody">
        © OpenStreetMap contributors · URA, SLA
      </Text>
    </View>
  );
}
