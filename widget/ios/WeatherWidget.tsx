import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  resizable,
  type ShapeStyle,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { MessageContent, WeatherContent, WidgetContent } from '../../core/widget/widgetContent';
import type { ColorScheme } from '../../theme/colors';
import type { WidgetPalette } from '../widgetPalette';

export interface WidgetAppearance extends WidgetPalette {
  iconUri: string;
}

export interface WeatherWidgetProps {
  content: WidgetContent;
  appearances: Record<ColorScheme, WidgetAppearance>;
  deepLink: string;
}

/** WidgetKit draws its placeholder without props. */
interface PlaceholderProps {
  content?: undefined;
}

type FontWeight = 'regular' | 'semibold' | 'bold';

/**
 * The `widget` directive compiles this function to a string, which the widget extension evaluates.
 * It can use only its parameters and @expo/ui, so the functions that it calls are nested.
 */
export function WeatherWidget(
  props: WeatherWidgetProps | PlaceholderProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  function renderText(text: string, size: number, weight: FontWeight, color: string): ReactElement {
    return <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>;
  }

  if (props.content === undefined) {
    return (
      <VStack spacing={2} modifiers={[containerBackground('clear', 'widget')]}>
        {renderText('Raintree', 17, 'bold', 'primary')}
        {renderText('Tap to open', 13, 'regular', 'secondary')}
      </VStack>
    );
  }

  const { content, appearances, deepLink } = props;
  const appearance = environment.colorScheme === 'dark' ? appearances.dark : appearances.light;
  const isSmall = environment.widgetFamily === 'systemSmall';

  function renderIcon(size: number): ReactElement {
    return (
      <Image
        uiImage={appearance.iconUri}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('desaturated'),
          frame({ width: size, height: size }),
          opacity(appearance.iconOpacity),
        ]}
      />
    );
  }

  function renderNowcast(text: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size: isSmall ? 13 : 14, weight: 'semibold' }),
          foregroundStyle(appearance.nowcast),
          lineLimit(2),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderSmallWeather({ temperature, nowcast, psi, updateTime }: WeatherContent): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(content.locationName, 14, 'bold', appearance.heading)}
        <HStack spacing={0}>
          {renderText(temperature.text, 40, 'bold', appearance.temperature)}
          <Spacer minLength={0} />
          {renderIcon(42)}
        </HStack>
        {renderNowcast(nowcast.text)}
        <Spacer minLength={0} />
        <HStack spacing={0}>
          {renderText(`PSI ${psi.text}`, 13, 'bold', appearance.psi)}
          <Spacer minLength={4} />
          {renderText(updateTime.text, 12, 'regular', appearance.updateTime)}
        </HStack>
      </VStack>
    );
  }

  function renderMediumWeather({ temperature, nowcast, psi, updateTime }: WeatherContent): ReactElement {
    return (
      <VStack spacing={0}>
        <HStack spacing={0}>
          {renderText(content.locationName, 15, 'bold', appearance.heading)}
          <Spacer minLength={12} />
          <HStack modifiers={[layoutPriority(1)]}>
            {renderText(`Updated ${updateTime.text}`, 12, 'regular', appearance.updateTime)}
          </HStack>
        </HStack>
        <HStack spacing={10} modifiers={[frame({ maxHeight: Infinity })]}>
          {renderIcon(76)}
          <VStack
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
          >
            {renderText(temperature.text, 48, 'bold', appearance.temperature)}
            {renderNowcast(nowcast.text)}
          </VStack>
          <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
            {renderText(psi.label, 12, 'regular', appearance.secondary)}
            {renderText(psi.text, 28, 'bold', appearance.psi)}
            {renderText(psi.bandLabel, 12, 'semibold', appearance.secondary)}
          </VStack>
        </HStack>
      </VStack>
    );
  }

  function renderMessage({ title, hint }: MessageContent): ReactElement {
    const lines = (
      <VStack alignment="leading" spacing={2}>
        {renderText(title, isSmall ? 15 : 22, 'bold', appearance.heading)}
        {renderText(hint, isSmall ? 12 : 14, 'regular', appearance.secondary)}
      </VStack>
    );
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(content.locationName, isSmall ? 14 : 15, 'bold', appearance.heading)}
        <HStack spacing={10} modifiers={[frame({ maxHeight: Infinity })]}>
          {renderIcon(isSmall ? 52 : 76)}
          {!isSmall && lines}
        </HStack>
        {isSmall && lines}
      </VStack>
    );
  }

  const renderWeather = isSmall ? renderSmallWeather : renderMediumWeather;
  const gradient: ShapeStyle = {
    type: 'linearGradient',
    colors: [appearance.backgroundTop, appearance.backgroundBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  // iOS 16 has neither content margins nor a container background.
  const hasSystemContainer = environment.widgetContentMargins !== undefined;

  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        padding({ all: hasSystemContainer ? 0 : 16 }),
        hasSystemContainer ? containerBackground(gradient, 'widget') : background(gradient),
        widgetURL(deepLink),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {content.kind === 'weather' ? renderWeather(content) : renderMessage(content)}
    </VStack>
  );
}
