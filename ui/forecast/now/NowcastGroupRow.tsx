import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { type NowcastGroup, summarizeAreas, SUMMARY_AREA_COUNT } from '../../../core/forecast/nowcastGroups';
import { SPACING } from '../../../theme/metrics';
import { FADE_DURATION_MS, SPRING_CONFIG } from '../../../theme/motion';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { ConditionIcon } from '../../weather/ConditionIcon';

const CONDITION_ICON_SIZE = 40;

interface NowcastGroupRowProps {
  group: NowcastGroup;
  /** The area nearest to the selected location. */
  localArea: string;
}

const AreaList = styled(Row)`
  flex-wrap: wrap;
  padding: ${SPACING.xs}px ${SPACING.lg}px ${SPACING.lg}px;
`;

function DisclosureCaret({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(isExpanded ? '-90deg' : '90deg', SPRING_CONFIG) }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon glyph={CaretRightIcon} size="sm" weight="bold" color="textSecondary" />
    </Animated.View>
  );
}

/** Expands to list every area, if its summary leaves some out. */
export function NowcastGroupRow({ group, localArea }: NowcastGroupRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, iconName, areas } = group;
  const icon = <ConditionIcon name={iconName} size={CONDITION_ICON_SIZE} />;
  const summary = summarizeAreas(areas, localArea);

  if (areas.length <= SUMMARY_AREA_COUNT) {
    return (
      <View accessible>
        <ListRow icon={icon} title={text} subtitle={summary} />
      </View>
    );
  }
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow icon={icon} title={text} subtitle={isExpanded ? `${areas.length} areas` : summary}>
          <DisclosureCaret isExpanded={isExpanded} />
        </ListRow>
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
          <AreaList accessible $gap="sm">
            {areas.map((area) => (
              <Badge key={area} label={area} tone={area === localArea ? 'strong' : 'neutral'} />
            ))}
          </AreaList>
        </Animated.View>
      )}
    </>
  );
}
