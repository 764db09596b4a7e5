import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { styled } from 'styled-components/native';
import { useServices } from '../../platform/ServicesContext';
import type { TimePickerProps } from '../../platform/timePicker';
import { useAppDispatch } from '../../state/hooks';
import { showWarning } from '../../state/toast/toastSlice';
import { RADII, SPACING } from '../../theme/metrics';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TimeSheet } from './TimeSheet';

interface TimeFieldProps extends TimePickerProps {
  label: string;
  /** Returns the error message for a time that must not reach `onChange`. */
  validateTime: (timeOfDay: string) => string | undefined;
}

const Pill = styled.View`
  padding: ${SPACING.sm}px ${SPACING.md}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;

/** Shows a time, and opens the system's time picker when pressed. */
export function TimeField({ label, timeOfDay, validateTime, onChange }: TimeFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics, timePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftTime, setDraftTime] = useState(timeOfDay);
  const draftErrorMessage = validateTime(draftTime);

  function openPicker(): void {
    if (timePicker.type === 'dialog') {
      timePicker.showDialog({ timeOfDay, onChange: submitDialog });
    } else {
      setDraftTime(timeOfDay);
      setIsSheetOpen(true);
    }
  }

  function submitDialog(selectedTime: string): void {
    const errorMessage = validateTime(selectedTime);
    if (errorMessage === undefined) {
      onChange(selectedTime);
    } else {
      dispatch(showWarning(errorMessage));
    }
  }

  function submitSheet(): void {
    if (draftErrorMessage === undefined) {
      onChange(draftTime);
      setIsSheetOpen(false);
    } else {
      haptics.playEffect('warning');
      AccessibilityInfo.announceForAccessibility(draftErrorMessage);
    }
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${timeOfDay}`}
        onPress={openPicker}
        style={{ justifyContent: 'center' }}
      >
        <Pill>
          <Text variant="label" weight="bold" color="textAccent" isTabular>
            {timeOfDay}
          </Text>
        </Pill>
      </Touchable>
      {timePicker.type === 'inline' && (
        <TimeSheet
          title={label}
          isOpen={isSheetOpen}
          errorMessage={draftErrorMessage}
          onSave={submitSheet}
          onClose={() => setIsSheetOpen(false)}
        >
          <timePicker.InlinePicker timeOfDay={draftTime} onChange={setDraftTime} />
        </TimeSheet>
      )}
    </>
  );
}
