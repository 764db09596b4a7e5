import { createElement, type CSSProperties, type ReactElement, type ReactNode } from 'react';

interface ViewProps {
  modifiers?: CSSProperties[];
  children?: ReactNode;
}

interface StackProps extends ViewProps {
  alignment?: keyof typeof ALIGNMENTS;
  spacing?: number;
}

interface Frame {
  width?: number;
  height?: number;
}

const ALIGNMENTS = { leading: 'flex-start', center: 'center', trailing: 'flex-end' };
const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700 };

function createView(baseStyle: CSSProperties, { modifiers = [], children }: ViewProps): ReactElement {
  return createElement('div', { style: Object.assign({}, baseStyle, ...modifiers) }, children);
}

function createGradientStyle({ colors }: { colors: string[] }): CSSProperties {
  return { background: `linear-gradient(${colors.join()})` };
}

/** The @expo/ui components that the iOS widget uses, as flexbox. */
export const swiftUiComponents = {
  VStack: ({ alignment = 'center', spacing, ...props }: StackProps): ReactElement =>
    createView(
      {
        display: 'flex',
        flexDirection: 'column',
        alignItems: ALIGNMENTS[alignment],
        gap: spacing,
        minWidth: 0,
      },
      props,
    ),
  HStack: ({ spacing, ...props }: StackProps): ReactElement =>
    createView({ display: 'flex', alignItems: 'center', alignSelf: 'stretch', gap: spacing }, props),
  Spacer: ({ minLength }: { minLength: number }): ReactElement =>
    createView({ flex: `1 0 ${minLength}px` }, {}),
  Text: (props: ViewProps): ReactElement => createView({ maxWidth: '100%', overflow: 'hidden' }, props),
  Image: ({ uiImage, ...props }: ViewProps & { uiImage: string }): ReactElement =>
    createView({ flexShrink: 0, background: `url(${uiImage}) center / contain` }, props),
};

/** Each modifier returns its CSS equivalent. */
export const swiftUiModifiers: Record<string, (argument: never) => CSSProperties> = {
  font: ({ size, weight }: { size: number; weight: keyof typeof FONT_WEIGHTS }) => ({
    font: `${FONT_WEIGHTS[weight]} ${size}px/1.19 -apple-system, Helvetica, Arial, sans-serif`,
  }),
  foregroundStyle: (color: string) => ({ color }),
  frame: ({ width, height }: Frame) => (width === undefined ? { flex: 1 } : { width, height }),
  lineLimit: (lineCount: number) =>
    lineCount === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lineCount },
  layoutPriority: () => ({ flexShrink: 0 }),
  opacity: (opacity: number) => ({ opacity }),
  padding: ({ all }: { all: number }) => ({ padding: all }),
  background: createGradientStyle,
  // The system's container also supplies the margins and the corners.
  containerBackground: (gradient: { colors: string[] }) => ({
    ...createGradientStyle(gradient),
    display: 'grid',
    alignItems: 'stretch',
    padding: 16,
    borderRadius: 22,
  }),
  accessibilityElement: () => ({}),
  accessibilityLabel: () => ({}),
  minimumScaleFactor: () => ({}),
  resizable: () => ({}),
  widgetAccentedRenderingMode: () => ({}),
  widgetURL: () => ({}),
};
