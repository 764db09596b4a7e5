import { z } from 'zod';
import type { WidgetContent } from '../core/widget/widgetContent';
import type { ColorScheme } from '../theme/colors';
import { STALE_OPACITY } from '../theme/metrics';
import { THEMES } from '../theme/themes';

// Android's widget renderer takes no named colours.
const hexColorSchema = z.templateLiteral(['#', z.string()]);

const widgetPaletteSchema = z.object({
  backgroundTop: hexColorSchema,
  backgroundBottom: hexColorSchema,
  heading: hexColorSchema,
  secondary: hexColorSchema,
  temperature: hexColorSchema,
  nowcast: hexColorSchema,
  psi: hexColorSchema,
  updateTime: hexColorSchema,
  iconOpacity: z.number(),
});
export type WidgetPalette = z.infer<typeof widgetPaletteSchema>;

/** A stale figure is greyed out, as in the app, and a stale update time turns amber. */
export function createWidgetPalette(content: WidgetContent, colorScheme: ColorScheme): WidgetPalette {
  const { colors, gradients } = THEMES[colorScheme];
  const [backgroundTop, backgroundBottom] =
    colorScheme === 'dark' ? gradients.feature : [colors.surface, colors.accentSurface];
  const weather = content.kind === 'weather' ? content : undefined;
  const freshPsiColor = weather?.psi.isUnhealthy ? colors.textDestructive : colors.textAccent;

  return widgetPaletteSchema.parse({
    backgroundTop,
    backgroundBottom,
    heading: colors.textHeading,
    secondary: colors.textSecondary,
    temperature: weather?.temperature.isStale ? colors.textSecondary : colors.textHeading,
    nowcast: weather?.nowcast.isStale ? colors.textSecondary : colors.textBody,
    psi: weather?.psi.isStale ? colors.textSecondary : freshPsiColor,
    updateTime: weather?.updateTime.isStale ? colors.temperatureText : colors.textSecondary,
    iconOpacity: weather?.nowcast.isStale ? STALE_OPACITY : 1,
  });
}
