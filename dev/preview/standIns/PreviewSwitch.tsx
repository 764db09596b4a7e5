import type { ReactElement } from 'react';
import { Pressable, type SwitchProps, View } from 'react-native';

/** Has the proportions of the iOS switch, which react-native-web's lacks. */
export function PreviewSwitch({
  value = false,
  onValueChange,
  trackColor,
  thumbColor,
  'aria-label': label,
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange?.(!value)}
      style={{ paddingVertical: 7, marginVertical: -7 }}
    >
      <View
        style={{
          width: 51,
          padding: 2,
          borderRadius: 16,
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: trackColor?.[`${value}`] ?? undefined,
        }}
      >
        <View style={{ width: 27, height: 27, borderRadius: 14, backgroundColor: thumbColor }} />
      </View>
    </Pressable>
  );
}
