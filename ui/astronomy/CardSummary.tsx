import type { ReactElement } from 'react';
import { CardBody } from '../components/CardBody';
import { Text } from '../components/Text';
import type { Summary } from './astronomyTexts';

/** Both lines shrink instead of wrapping, so that the chart below stays still during a drag. */
export function CardSummary({ headline, detail, align }: Summary & { align?: 'center' }): ReactElement {
  return (
    <CardBody accessible $gap="xxs" $paddingBottom="none">
      <Text variant="headline" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {headline}
      </Text>
      <Text color="textSecondary" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {detail}
      </Text>
    </CardBody>
  );
}
