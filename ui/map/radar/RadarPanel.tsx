import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { getFreshness } from '../../../core/weather/dataAge';
import { selectIsConnected } from '../../../state/device/deviceSlice';
import { useAppSelector } from '../../../state/hooks';
import { selectIsShadowVisible } from '../../../state/map/mapSlice';
import { selectIsSyncingRadarFiles } from '../../../state/radar/radarFilesSlice';
import { selectDisplayedFrame } from '../../../state/radar/radarPlaybackSlice';
import { selectRadarSlots } from '../../../state/radar/radarSlots';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { Row } from '../../components/Flex';
import { FloatingSurface } from '../../components/FloatingSurface';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useNowMs } from '../../hooks/useNowMs';
import { DATA_UNAVAILABLE_MESSAGE } from '../../weather/SourceNotices';
import { useSourceStatus } from '../../weather/useSourceStatus';
import { RadarLegend } from './RadarLegend';
import { describeShadow, type RadarSummary, summarizeRadar } from './radarSummary';
import { RadarTimeline } from './RadarTimeline';

const UNAVAILABLE_SUMMARY: RadarSummary = { text: DATA_UNAVAILABLE_MESSAGE, isWarning: true };

const Panel = styled(FloatingSurface)`
  padding: ${SPACING.md}px ${SPACING.lg}px;
  border-radius: ${RADII.card}px;
`;

// The timeline's touch targets reach into the panel's bottom padding.
const Body = styled.View`
  min-height: ${MIN_TOUCH_SIZE}px;
  margin-bottom: ${-SPACING.md}px;
  justify-content: center;
`;

function Header({ title, summary }: { title: string; summary: RadarSummary }): ReactElement {
  return (
    <Row $justify="space-between" style={{ flexWrap: 'wrap', columnGap: SPACING.sm }}>
      <Row accessible $gap="sm" $align="baseline">
        <Text variant="label" weight="bold" isTabular>
          {title}
        </Text>
        <Text
          variant="caption"
          weight={summary.isWarning ? 'bold' : 'regular'}
          color={summary.isWarning ? 'temperatureText' : 'textSecondary'}
        >
          {summary.text}
        </Text>
      </Row>
      {!summary.isWarning && <RadarLegend />}
    </Row>
  );
}

function MissingRadar({ hasTimeline }: { hasTimeline: boolean }): ReactElement {
  const { isLoading } = useSourceStatus('radar');
  const isSyncingFiles = useAppSelector(selectIsSyncingRadarFiles);
  const isConnected = useAppSelector(selectIsConnected);

  if (isLoading || isSyncingFiles) {
    return (
      <>
        <Header title="Radar" summary={{ text: 'Loading…', isWarning: false }} />
        {hasTimeline && (
          <Body>
            <Skeleton height={SPACING.xl} />
          </Body>
        )}
      </>
    );
  }
  return (
    <>
      <Header title="Radar" summary={UNAVAILABLE_SUMMARY} />
      {hasTimeline && (
        <Body>
          <Text variant="caption">
            {isConnected ? 'Tap Refresh to try again.' : 'Connect to see where it is raining.'}
          </Text>
        </Body>
      )}
    </>
  );
}

/** The radar's time, state, legend and, outside full screen, its timeline. */
export function RadarPanel({ hasTimeline }: { hasTimeline: boolean }): ReactElement {
  const slots = useAppSelector(selectRadarSlots);
  const displayedFrame = useAppSelector(selectDisplayedFrame);
  const isShadowVisible = useAppSelector(selectIsShadowVisible);
  const { isUnavailable } = useSourceStatus('radar');
  const nowMs = useNowMs();
  const newestSlot = slots.at(-1);

  if (
    displayedFrame === undefined ||
    newestSlot === undefined ||
    getFreshness(newestSlot.timeMs, nowMs) === 'expired'
  ) {
    return (
      <Panel testID="radar-panel">
        <MissingRadar hasTimeline={hasTimeline} />
      </Panel>
    );
  }
  return (
    <Panel testID="radar-panel">
      {isShadowVisible && (
        <Text variant="micro" weight="regular" color="textSecondary" style={{ marginBottom: SPACING.xs }}>
          {describeShadow(displayedFrame.motionVector)}
        </Text>
      )}
      <Header
        title={`Radar ${formatTimeOfDay(displayedFrame.timeMs)}`}
        summary={
          isUnavailable ? UNAVAILABLE_SUMMARY : summarizeRadar(displayedFrame, newestSlot.timeMs, nowMs)
        }
      />
      {hasTimeline && (
        <Body>
          <RadarTimeline slots={slots} displayedFrame={displayedFrame} />
        </Body>
      )}
    </Panel>
  );
}
