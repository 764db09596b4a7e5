import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';
import { SECOND_MS } from '../../core/time/durations';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectToast, toastDismissed } from '../../state/toast/toastSlice';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { FADE_DURATION_MS } from '../../theme/motion';
import { Button } from '../components/Button';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { InverseScope } from '../components/InverseScope';
import { Text } from '../components/Text';
import { useToastOffset } from './useToastOffset';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const UNDO_TOAST_DURATION_MS = 8 * SECOND_MS;

const Container = styled.View`
  position: absolute;
  left: ${SPACING.md}px;
  right: ${SPACING.md}px;
`;

const Surface = styled(Row)`
  min-height: ${CONTROL_HEIGHT}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const { haptics } = useServices();
  const { shadows } = useTheme();
  const bottomOffset = useToastOffset();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    haptics.playEffect(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      toast.undoAction ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch, haptics]);

  function handleUndo(): void {
    dispatch(toastDismissed());
    if (toast?.undoAction) {
      dispatch(toast.undoAction);
    }
  }

  return (
    <Container pointerEvents={toast?.undoAction ? 'box-none' : 'none'} style={{ bottom: bottomOffset }}>
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
        >
          <InverseScope>
            <Surface role="alert" style={{ boxShadow: shadows.floating }}>
              <Row $gap="sm" $padding="lg" $grow>
                <Icon
                  glyph={toast.tone === 'success' ? CheckCircleIcon : WarningCircleIcon}
                  color={toast.tone === 'success' ? 'textAccent' : 'temperatureText'}
                  weight="fill"
                />
                <Text variant="label">{toast.message}</Text>
              </Row>
              {toast.undoAction && <Button label="Undo" variant="plain" onPress={handleUndo} />}
            </Surface>
          </InverseScope>
        </Animated.View>
      )}
    </Container>
  );
}
