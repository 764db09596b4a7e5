import { createElement, type ReactElement } from 'react';
import type { FlexWidgetProps, SizeStyleProps, TextWidgetProps } from 'react-native-android-widget';

function convertSize(size: SizeStyleProps['width']): string | number | undefined {
  return size === 'match_parent' ? '100%' : size;
}

export function createSvgDataUri(svg: string): string {
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function FlexWidget({ style = {}, children }: FlexWidgetProps): ReactElement {
  const { width, height, flexGap, backgroundGradient, ...otherStyle } = style;
  const cssStyle = {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'flex-start',
    flex: 'none',
    boxSizing: 'border-box',
    overflow: 'hidden',
    width: convertSize(width),
    height: convertSize(height),
    gap: flexGap,
    background: backgroundGradient && `linear-gradient(${backgroundGradient.from}, ${backgroundGradient.to})`,
    ...otherStyle,
  };
  return createElement('div', { style: cssStyle }, children);
}

function TextWidget({ text, maxLines, style }: TextWidgetProps): ReactElement {
  const truncationStyle =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: maxLines };
  const cssStyle = { flex: 'none', maxWidth: '100%', overflow: 'hidden', ...truncationStyle, ...style };
  return createElement('div', { style: cssStyle }, text);
}

function SvgWidget({ svg, style }: { svg: string; style: SizeStyleProps }): ReactElement {
  return createElement('img', { src: createSvgDataUri(svg), alt: '', style });
}

/** The react-native-android-widget components that the Android widget uses, as flexbox. */
export const androidComponents = { FlexWidget, TextWidget, SvgWidget };
