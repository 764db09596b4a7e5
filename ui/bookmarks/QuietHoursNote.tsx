import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactElement } from 'react';
import { isWithinQuietHours } from '../../core/alerts/quietHours';
import { getQuietHours } from '../../core/settings/settings';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settings/settingsSlice';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useNowMs } from '../hooks/useNowMs';

export function QuietHoursNote(): ReactElement | null {
  const quietHours = getQuietHours(useAppSelector(selectSettings));
  const nowMs = useNowMs();
  if (quietHours === null || !isWithinQuietHours(quietHours, nowMs)) {
    return null;
  }
  return (
    <Card accessible>
      <ListRow
        icon={<Icon glyph={MoonIcon} color="textAccent" />}
        title={`Quiet until ${quietHours.end}`}
        subtitle="Rain alerts are skipped until then"
      />
    </Card>
  );
}
