import type { ReactElement } from 'react';
import { SPACING } from '../../theme/metrics';
import { CardBody } from '../components/CardBody';
import { Text } from '../components/Text';

/** An explanation directly under a `CardHeader`. */
export function CardNote({ children }: { children: string }): ReactElement {
  return (
    <CardBody $paddingBottom="md" style={{ marginTop: -SPACING.sm }}>
      <Text variant="caption">{children}</Text>
    </CardBody>
  );
}
