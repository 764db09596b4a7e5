import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { getEventDate } from '../../../core/astronomy/eventTime';
import type { SkyEvent } from '../../../core/astronomy/skyEvent';
import { SPACING } from '../../../theme/metrics';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { formatDateLabel } from '../astronomyTexts';
import { SkyEventIcon } from './SkyEventIcon';
import { describeSkyEvent } from './skyEventTexts';

const Container = styled(Row)`
  padding: ${SPACING.md}px ${SPACING.lg}px;
`;

export function SkyEventRow({ event, today }: { event: SkyEvent; today: string }): ReactElement {
  const { title, start, timeText, detail } = describeSkyEvent(event);
  return (
    <Container $gap="md">
      <SkyEventIcon event={event} />
      <Column $gap="xxs" $grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" weight="semibold" color="textAccent">
          {formatDateLabel(getEventDate(start), today)}, {timeText}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Container>
  );
}
