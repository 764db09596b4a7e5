import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { createConditionSvg } from '../../assets/conditions/conditionDrawings';
import type { ConditionIconName } from '../../core/weather/conditions';

/** Hidden from screen readers: the row or card around it names the condition. */
export function ConditionIcon({ name, size }: { name: ConditionIconName; size: number }): ReactElement {
  const { scheme, artworkOpacity } = useTheme();
  return (
    <View aria-hidden style={{ opacity: artworkOpacity }}>
      <SvgXml xml={createConditionSvg(name, scheme)} width={size} height={size} />
    </View>
  );
}
