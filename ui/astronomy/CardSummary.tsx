import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../components/Text';
import type { Summary } from './astronomyTexts';

const Container = styled.View`
  gap: ${SPACING.xxs}px;
  padding: 0px ${SPACING.lg}px;
`;

/** Both lines shrink instead of wrapping, so that the chart below stays still during a drag. */
export function CardSummary({ headline, detail, align }: Summary & { align?: 'center' }): ReactElement {
  return (
    <Container accessible>
      <Text variant="headline" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {headline}
      </Text>
      <Text color="textSecondary" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {detail}
      </Text>
    </Container>
  );
}
