import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { getLocationLabel } from '../../../core/location/currentLocation';
import { createHighlight } from '../../../core/weather/highlight';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { locationSelected, selectCurrentLocation } from '../../../state/location/locationSlice';
import { selectSettings } from '../../../state/settings/settingsSlice';
import { RADII, SPACING } from '../../../theme/metrics';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Flex';
import { FloatingSurface } from '../../components/FloatingSurface';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNowMs } from '../../hooks/useNowMs';
import { ConditionIcon } from '../../weather/ConditionIcon';
import { StaleScope } from '../../weather/StaleScope';
import { useCurrentConditions } from '../../weather/useCurrentConditions';
import { useSourceStatus } from '../../weather/useSourceStatus';
import { Marquee } from './Marquee';
import { HIGHLIGHT_BAR_HEIGHT, SpeakerButton } from './SpeakerButton';

const NO_HIGHLIGHT_TEXT = 'No current readings';
const CONDITION_ICON_SIZE = 30;
const MAX_LOCATION_WIDTH = 108;

const Bar = styled(FloatingSurface)<{ $hasMarquee: boolean }>`
  flex-direction: row;
  align-self: ${({ $hasMarquee }) => ($hasMarquee ? 'stretch' : 'flex-end')};
  min-height: ${HIGHLIGHT_BAR_HEIGHT}px;
  border-radius: ${RADII.card}px;
`;

const TodayLink = styled(Touchable)<{ $hasSpeaker: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  padding: ${SPACING.xs}px ${({ $hasSpeaker }) => ($hasSpeaker ? 0 : SPACING.lg)}px ${SPACING.xs}px
    ${SPACING.md}px;
`;

/** The marquee and the speaker, which show and read the same sentence. Settings can hide either. */
export function HighlightBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { marquee: hasMarquee, tts: hasSpeaker } = useAppSelector(selectSettings);
  const location = useAppSelector(selectCurrentLocation);
  const conditions = useCurrentConditions(location);
  const nowMs = useNowMs();
  const { isLoading } = useSourceStatus('temperature', 'nowcast', 'regions', 'uv');

  if (!hasMarquee && !hasSpeaker) {
    return null;
  }
  const highlight = createHighlight(conditions, nowMs);
  const text = highlight?.text ?? NO_HIGHLIGHT_TEXT;
  const locationLabel = getLocationLabel(location, conditions.nowcast?.area);
  const placeholder = isLoading ? <Skeleton height={SPACING.lg} /> : <Text variant="caption">{text}</Text>;

  function openWeatherToday(): void {
    dispatch(locationSelected(null));
    router.navigate('/today');
  }

  return (
    <Bar $hasMarquee={hasMarquee}>
      {hasMarquee && (
        <TodayLink
          aria-label={`Weather Today, ${locationLabel}: ${text}`}
          $hasSpeaker={hasSpeaker}
          onPress={openWeatherToday}
        >
          <StaleScope isStale={highlight?.isStale}>
            <ConditionIcon name={conditions.nowcast?.iconName ?? 'unknown'} size={CONDITION_ICON_SIZE} />
            <Column style={{ maxWidth: MAX_LOCATION_WIDTH }}>
              <Badge label={locationLabel} />
            </Column>
            <Column $grow>{highlight === undefined ? placeholder : <Marquee text={text} />}</Column>
          </StaleScope>
        </TodayLink>
      )}
      {hasSpeaker && <SpeakerButton text={text} />}
    </Bar>
  );
}
