import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACING } from '../../../theme/metrics';
import { Row } from '../../components/Flex';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CalendarPage } from './calendarPages';

interface CalendarHeaderProps {
  page: CalendarPage;
  onChangeMonth: (month: string) => void;
  onPressTitle: () => void;
}

const Control = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xs}px;
`;

export function CalendarHeader({ page, onChangeMonth, onPressTitle }: CalendarHeaderProps): ReactElement {
  function renderArrow(label: string, glyph: IconGlyph, month: string | undefined): ReactElement {
    return (
      <Control
        aria-label={label}
        disabled={month === undefined}
        onPress={() => month && onChangeMonth(month)}
      >
        <Icon glyph={glyph} weight="bold" color={month === undefined ? 'switchTrack' : 'textAccent'} />
      </Control>
    );
  }

  return (
    <Row $justify="space-between">
      {renderArrow(`Previous ${page.stepName}`, CaretLeftIcon, page.previousMonth)}
      <Control accessibilityHint="Switches between days, months and years" onPress={onPressTitle}>
        <Text variant="value">{page.title}</Text>
        <View style={{ transform: [{ rotate: '90deg' }] }}>
          <Icon glyph={CaretRightIcon} size="sm" weight="bold" color="textAccent" />
        </View>
      </Control>
      {renderArrow(`Next ${page.stepName}`, CaretRightIcon, page.nextMonth)}
    </Row>
  );
}
