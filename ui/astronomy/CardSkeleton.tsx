import type { ReactElement } from 'react';
import { SPACING } from '../../theme/metrics';
import { Card } from '../components/Card';
import { Column } from '../components/Flex';
import { Skeleton } from '../components/Skeleton';

const TITLE_HEIGHT = 14;
const HEADLINE_HEIGHT = 26;

/** The placeholder of a card of `height`: a title, a headline and a body. */
export function CardSkeleton({ height }: { height: number }): ReactElement {
  const bodyHeight = height - TITLE_HEIGHT - HEADLINE_HEIGHT - 2 * (SPACING.md + SPACING.lg);
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={{ height }}>
      <Column aria-hidden $gap="md" $padding="lg">
        <Skeleton height={TITLE_HEIGHT} width="35%" />
        <Skeleton height={HEADLINE_HEIGHT} width="65%" />
        <Skeleton height={bodyHeight} />
      </Column>
    </Card>
  );
}
