import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { TimePickerProps } from '../../../platform/timePicker';
import { RADII } from '../../../theme/metrics';
import { Text } from '../../../ui/components/Text';

const ROW_HEIGHT = 44;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];

interface WheelProps {
  label: string;
  value: string;
  valueCount: number;
  onChange: (value: string) => void;
}

function Wheel({ label, value, valueCount, onChange }: WheelProps): ReactElement {
  const options = ROW_OFFSETS.map((offset) =>
    String((Number(value) + offset + valueCount) % valueCount).padStart(2, '0'),
  );
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={{ width: 80, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' }}
        >
          {option === value ? (
            <Text variant="headline">{option}</Text>
          ) : (
            <Text variant="value" weight="regular" color="textSecondary">
              {option}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

/** Has the proportions of the iOS wheels. A click on a neighbouring value selects it. */
export function PreviewTimePicker({ timeOfDay, onChange }: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const hour = timeOfDay.slice(0, 2);
  const minute = timeOfDay.slice(3);
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', paddingHorizontal: 60 }}>
      <View
        style={{
          position: 'absolute',
          left: 0,
          right: 0,
          height: ROW_HEIGHT,
          borderRadius: RADII.field,
          backgroundColor: colors.divider,
        }}
      />
      <Wheel label="Hour" value={hour} valueCount={24} onChange={(value) => onChange(`${value}:${minute}`)} />
      <Wheel
        label="Minute"
        value={minute}
        valueCount={60}
        onChange={(value) => onChange(`${hour}:${value}`)}
      />
    </View>
  );
}
