import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createElement, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { createConditionSvg } from '../../assets/conditions/conditionDrawings';
import { getFontPath } from '../../config/widgetPlugins';
import { MAP_DEEP_LINK } from '../../core/deepLinks';
import type { WidgetContent } from '../../core/widget/widgetContent';
import type { ColorScheme } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/typography';
import type * as AndroidView from '../../widget/android/WeatherWidget';
import type * as IosView from '../../widget/ios/WeatherWidget';
import { createWidgetPalette } from '../../widget/widgetPalette';
import { androidComponents, createSvgDataUri } from './androidStandIns';
import { loadView } from './loadView';
import { swiftUiComponents, swiftUiModifiers } from './swiftUiStandIns';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** On an iPhone that is 390 points wide. */
const IOS_SIZES = { systemSmall: { width: 158, height: 158 }, systemMedium: { width: 338, height: 158 } };

/** Cell sizes depend on the launcher. */
const ANDROID_SIZES = {
  narrow: { width: 130, height: 176 },
  small: { width: 168, height: 176 },
  medium: { width: 330, height: 176 },
};

const androidView: typeof AndroidView = loadView(require.resolve('../../widget/android/WeatherWidget'), {
  'react-native-android-widget': androidComponents,
});
const iosView: typeof IosView = loadView(require.resolve('../../widget/ios/WeatherWidget'), {
  '@expo/ui/swift-ui': swiftUiComponents,
  '@expo/ui/swift-ui/modifiers': swiftUiModifiers,
});

function renderFigure(size: { width: number; height: number }, view: ReactElement): string {
  return renderToStaticMarkup(
    createElement('figure', { style: { display: 'flex', margin: 0, ...size } }, view),
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  colorScheme: ColorScheme,
  sizeName: keyof typeof ANDROID_SIZES,
): string {
  const size = ANDROID_SIZES[sizeName];
  return renderFigure(size, androidView.WeatherWidget({ content, colorScheme, widthDp: size.width }));
}

export function renderIosWidget(
  content: WidgetContent,
  colorScheme: ColorScheme,
  widgetFamily: keyof typeof IOS_SIZES,
): string {
  const iconUri = createSvgDataUri(createConditionSvg(content.iconName, colorScheme));
  const appearance = { ...createWidgetPalette(content, colorScheme), iconUri };
  const view = iosView.WeatherWidget(
    { content, appearances: { light: appearance, dark: appearance }, deepLink: MAP_DEEP_LINK },
    {
      widgetFamily,
      colorScheme,
      widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
      date: new Date(),
      configuration: undefined,
    },
  );
  return renderFigure(IOS_SIZES[widgetFamily], view);
}

/** Returns a style element that embeds the Android widget's fonts. */
export function renderFontFaces(): string {
  const rules = Object.values(FONT_FAMILIES).map((fontFamily) => {
    const fontData = readFileSync(path.join(ROOT_DIRECTORY, getFontPath(fontFamily)), 'base64');
    return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${fontData}) }`;
  });
  return `<style>${rules.join('')}</style>`;
}
