import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { RADII, SPACING } from '../../theme/metrics';
import { SPRING_CONFIG } from '../../theme/motion';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 320;

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called for the close button, the scrim and Android Back. */
  onClose: () => void;
  children: ReactNode;
}

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

export const SheetSurface = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A modal bottom sheet. Its content has no padding, scrolls when it is tall, and stays above the keyboard. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withSpring(isOpen ? 0 : SLIDE_DISTANCE, SPRING_CONFIG));
  }, [isOpen, offsetY]);

  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Scrim behavior="padding" style={{ paddingTop: insets.top }}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[{ flexShrink: 1 }, slideStyle]}>
          <SheetSurface>
            <Row $padding="lg" $gap="md" $justify="space-between" style={{ paddingBottom: SPACING.xs }}>
              <Text variant="headline" role="heading">
                {title}
              </Text>
              <IconButton icon={XIcon} label="Close" onPress={onClose} />
            </Row>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, SPACING.sm) }}
            >
              {children}
            </ScrollView>
          </SheetSurface>
        </Animated.View>
      </Scrim>
    </Modal>
  );
}
