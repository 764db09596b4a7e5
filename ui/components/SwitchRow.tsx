import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../platform/ServicesContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** The switch's name for screen readers, where `title` alone is ambiguous. */
  accessibilityLabel?: string;
}

/** A row with the system switch. A press anywhere on the row toggles it. */
export function SwitchRow({ isOn, onChange, accessibilityLabel, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { haptics, Switch } = useServices();

  function handleChange(nextIsOn: boolean): void {
    haptics.playEffect('selection');
    onChange(nextIsOn);
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => handleChange(!isOn)}>
      <ListRow {...rowProps}>
        <Switch
          aria-label={accessibilityLabel ?? rowProps.title}
          value={isOn}
          onValueChange={handleChange}
          thumbColor={colors.onAccent}
          trackColor={{ false: colors.switchTrack, true: colors.accent }}
          ios_backgroundColor={colors.switchTrack}
          style={{ alignSelf: 'center' }}
        />
      </ListRow>
    </Pressable>
  );
}
