import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { type QuietHours, quietHoursSchema } from '../../core/alerts/quietHours';
import { SPACING } from '../../theme/metrics';
import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { SETTING_ICON_SIZE } from './SettingIcon';
import { TimeField } from './TimeField';

interface QuietHoursEditorProps {
  quietHours: QuietHours;
  onChange: (quietHours: QuietHours) => void;
}

// The left padding aligns the editor with the titles of the rows above it.
const Container = styled(Row)`
  flex-wrap: wrap;
  row-gap: 0px;
  padding: ${SPACING.sm}px ${SPACING.xs}px ${SPACING.sm}px ${SPACING.lg + SETTING_ICON_SIZE + SPACING.md}px;
`;

function findErrorMessage(quietHours: QuietHours): string | undefined {
  return quietHoursSchema.safeParse(quietHours).error?.issues[0]?.message;
}

export function QuietHoursEditor({ quietHours, onChange }: QuietHoursEditorProps): ReactElement {
  return (
    <Container $gap="sm">
      <Text>From</Text>
      <TimeField
        label="Quiet hours start"
        timeOfDay={quietHours.start}
        validateTime={(start) => findErrorMessage({ ...quietHours, start })}
        onChange={(start) => onChange({ ...quietHours, start })}
      />
      <Row $gap="sm">
        <Text>to</Text>
        <TimeField
          label="Quiet hours end"
          timeOfDay={quietHours.end}
          validateTime={(end) => findErrorMessage({ ...quietHours, end })}
          onChange={(end) => onChange({ ...quietHours, end })}
        />
      </Row>
    </Container>
  );
}
