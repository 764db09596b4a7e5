import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../components/Button';
import { Column } from '../components/Flex';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';

interface TimeSheetProps extends ComponentProps<typeof Sheet> {
  errorMessage: string | undefined;
  onSave: () => void;
}

/** Presents an inline time picker, which is passed as `children`. */
export function TimeSheet({ errorMessage, onSave, children, ...sheetProps }: TimeSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column $padding="lg" $gap="md">
        <Column $align="center">{children}</Column>
        {errorMessage === undefined ? (
          <Text variant="caption" align="center">
            Singapore time
          </Text>
        ) : (
          <Text role="alert" variant="caption" weight="semibold" color="textDestructive" align="center">
            {errorMessage}
          </Text>
        )}
        <Button label="Save" onPress={onSave} />
      </Column>
    </Sheet>
  );
}
