import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { styled } from 'styled-components/native';
import type { Bookmark, RainState } from '../../core/bookmarks/bookmark';
import type { Nowcast } from '../../core/weather/currentConditions';
import { rainAlertChanged } from '../../state/bookmarks/bookmarksSlice';
import { deleteBookmark } from '../../state/bookmarks/bookmarkThunks';
import { useAppDispatch } from '../../state/hooks';
import { RADII, SPACING } from '../../theme/metrics';
import { Badge, type BadgeProps } from '../components/Badge';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Column, Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ConditionIcon } from '../weather/ConditionIcon';
import { StaleScope } from '../weather/StaleScope';
import { NO_NOWCAST_TEXT, RAIN_STATE_LABELS } from './bookmarkTexts';
import { RainAlertSwitch } from './RainAlertSwitch';

const CONDITION_ICON_SIZE = 44;
const DELETE_ACTION_WIDTH = 84;
const RAIN_STATE_TONES: Record<RainState, BadgeProps['tone']> = {
  raining: 'strong',
  dry: 'accent',
  unknown: 'neutral',
};

interface BookmarkCardProps {
  bookmark: Bookmark;
  nowcast: Nowcast | undefined;
  onPress: () => void;
}

const DeleteAction = styled(Touchable)`
  width: ${DELETE_ACTION_WIDTH}px;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xs}px;
  margin-left: ${SPACING.sm}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.destructive};
`;

/** The sheet that the card opens also has Delete, for those who cannot swipe. */
export function BookmarkCard({ bookmark, nowcast, onPress }: BookmarkCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { id, name, rainAlert, lastRainState } = bookmark;

  const renderDeleteAction = (): ReactElement => (
    <DeleteAction aria-label={`Delete ${name}`} onPress={() => dispatch(deleteBookmark(bookmark))}>
      <Icon glyph={TrashIcon} size="lg" color="onAccent" />
      <Text variant="caption" weight="semibold" color="onAccent">
        Delete
      </Text>
    </DeleteAction>
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
    >
      <Card>
        <Touchable accessibilityHint="Rename, show on map or delete" onPress={onPress}>
          <Row $gap="md" $padding="lg">
            <StaleScope isStale={nowcast?.isStale}>
              <ConditionIcon name={nowcast?.iconName ?? 'unknown'} size={CONDITION_ICON_SIZE} />
            </StaleScope>
            <Column $gap="xxs" $grow>
              <Row $gap="xs" $justify="space-between" style={{ flexWrap: 'wrap' }}>
                <Text variant="value">{name}</Text>
                {rainAlert && (
                  <Badge label={RAIN_STATE_LABELS[lastRainState]} tone={RAIN_STATE_TONES[lastRainState]} />
                )}
              </Row>
              <Text variant="caption">{nowcast ? `${nowcast.text} · ${nowcast.area}` : NO_NOWCAST_TEXT}</Text>
            </Column>
            <Icon glyph={CaretRightIcon} size="sm" weight="bold" color="textSecondary" />
          </Row>
        </Touchable>
        <Divider />
        <RainAlertSwitch
          bookmarkName={name}
          isOn={rainAlert}
          onChange={(isOn) => dispatch(rainAlertChanged({ id, rainAlert: isOn }))}
        />
      </Card>
    </ReanimatedSwipeable>
  );
}
