import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { formatTimeOfDay, getMinuteOfDay, getStartOfDayMs } from '../../../core/time/singaporeTime';
import { SPACING } from '../../../theme/metrics';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { Summary } from '../astronomyTexts';
import { useTimeCursor } from '../TimeCursor';
import { ChartCursor, HANDLE_TRACK_HEIGHT } from './ChartCursor';
import type { ChartDefinition } from './chartDefinition';
import { createChartGeometry } from './createChartGeometry';
import { clampTimeToDate } from './snapTime';
import { TimeAxis } from './TimeAxis';
import { useChartDrag } from './useChartDrag';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;

interface DayChartProps {
  definition: ChartDefinition;
  day: AstroDay;
  /** What a screen reader says for the time cursor. */
  summary: Summary;
}

/** A curve over 24 hours. A horizontal drag, or a screen reader's adjust gesture, moves the time cursor. */
export function DayChart({ definition, day, summary }: DayChartProps): ReactElement {
  const { label, height, getValue, Plot, Marker } = definition;
  const { timeMs, isDragged, setDraggedTimeMs } = useTimeCursor();
  const [layout, handleLayout] = useLayout();
  const width = layout?.width ?? 0;
  const dragGesture = useChartDrag(definition, day, width);
  const geometry = useMemo(() => createChartGeometry(definition, day, width), [definition, day, width]);
  const plot = useMemo(() => <Plot day={day} geometry={geometry} />, [Plot, day, geometry]);
  const sliderTimeMs = timeMs ?? getStartOfDayMs(day.date) + 12 * HOUR_MS;
  const timeText = timeMs === undefined ? 'Whole day' : formatTimeOfDay(timeMs);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    setDraggedTimeMs(clampTimeToDate(sliderTimeMs + direction * ACCESSIBILITY_STEP_MS, day.date));
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={DAY_MS / MINUTE_MS}
        aria-valuenow={getMinuteOfDay(sliderTimeMs)}
        aria-valuetext={`${timeText}. ${summary.headline}. ${summary.detail}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={{ marginHorizontal: SPACING.lg, marginVertical: SPACING.md }}
      >
        <View>
          <View style={{ height: HANDLE_TRACK_HEIGHT, paddingTop: SPACING.xs }}>
            {timeMs === undefined && (
              <Text variant="micro" color="textSecondary" align="center">
                Drag to see any time
              </Text>
            )}
          </View>
          <View style={{ height }}>{layout && plot}</View>
          {layout && timeMs !== undefined && (
            <ChartCursor
              label={isDragged ? timeText : 'Now'}
              x={geometry.getX(timeMs)}
              y={geometry.getY(getValue(day, timeMs))}
              chartWidth={width}
            >
              <Marker day={day} timeMs={timeMs} />
            </ChartCursor>
          )}
        </View>
        <TimeAxis />
      </View>
    </GestureDetector>
  );
}
