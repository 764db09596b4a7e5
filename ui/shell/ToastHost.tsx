import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, ThemeProvider, useTheme } from 'styled-components/native';
import { SECOND_MS } from '../../core/time/durations';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectToast, toastDismissed } from '../../state/toast/toastSlice';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { FADE_DURATION_MS } from '../../theme/motion';
import { THEMES } from '../../theme/themes';
import { Button } from '../components/Button';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const UNDO_TOAST_DURATION_MS = 8 * SECOND_MS;
/** Keeps the toast clear of the map's toolbar and the picker's Save button. */
const BOTTOM_OFFSET = 84;

const Container = styled.View`
  position: absolute;
  left: ${SPACING.lg}px;
  right: ${SPACING.lg}px;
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
  const { scheme, shadows } = useTheme();
  const insets = useSafeAreaInsets();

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
    <Container
      pointerEvents={toast?.undoAction ? 'box-none' : 'none'}
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
        >
          <ThemeProvider theme={THEMES[scheme === 'light' ? 'dark' : 'light']}>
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
          </ThemeProvider>
        </Animated.View>
      )}
    </Container>
  );
}
