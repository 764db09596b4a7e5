import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { countCodePoints, MAX_NAME_LENGTH } from '../../core/bookmarks/bookmark';
import type { ColorToken } from '../../theme/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import type { NameFieldState } from './useNameField';

const Input = styled.TextInput<{ $borderColor: ColorToken }>`
  min-height: ${CONTROL_HEIGHT}px;
  padding: 0px ${SPACING.lg}px;
  border-width: 1.5px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${RADII.field}px;
  color: ${({ theme }) => theme.colors.textHeading};
  font-family: ${FONT_FAMILIES.regular};
  font-size: ${TEXT_VARIANTS.value.fontSize}px;
`;

export function NameField({
  field,
  onSubmit,
}: {
  field: NameFieldState;
  onSubmit: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = field.errorMessage !== undefined;
  const validBorderColor = isFocused ? 'textAccent' : 'outline';

  useEffect(() => {
    if (field.errorMessage !== undefined) {
      AccessibilityInfo.announceForAccessibility(field.errorMessage);
    }
  }, [field.errorMessage]);

  return (
    <Column $gap="xs">
      <Row $gap="sm" $justify="space-between">
        {/* The error takes the label's position, so that the form keeps its height above the keyboard. */}
        <Text variant="caption" weight="semibold" color={hasError ? 'textDestructive' : 'textSecondary'}>
          {field.errorMessage ?? 'Name'}
        </Text>
        <Text variant="caption" isTabular style={{ flexShrink: 0 }}>
          {countCodePoints(field.text.trim())}/{MAX_NAME_LENGTH}
        </Text>
      </Row>
      <Input
        aria-label="Name"
        accessibilityHint={field.errorMessage}
        value={field.text}
        onChangeText={field.setText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="Home, Office, Bedok Jetty…"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textAccent}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={TEXT_VARIANTS.value.maxFontScale}
        $borderColor={hasError ? 'textDestructive' : validBorderColor}
      />
    </Column>
  );
}
