import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { useLayout } from '../hooks/useLayout';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Shown at the trailing edge of the header. */
  action?: ReactNode;
  children: ReactNode;
}

export const ScreenBackground = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled(Row)`
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;

/** A screen on the stack above the map, with a back button and a title. */
export function Screen({ title, action, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [actionLayout, handleActionLayout] = useLayout();
  return (
    <ScreenBackground style={{ paddingTop: insets.top }}>
      <Header $gap="sm">
        <Row $grow>
          <IconButton icon={CaretLeftIcon} label="Back" onPress={router.back} />
        </Row>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {/* The title is centred unless large text makes the action wider than its half. */}
        <Row $grow $justify="flex-end" style={{ minWidth: actionLayout?.width }}>
          <View onLayout={handleActionLayout}>{action}</View>
        </Row>
      </Header>
      {children}
    </ScreenBackground>
  );
}

/** A column of cards with the screen's margins, which ends clear of the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
