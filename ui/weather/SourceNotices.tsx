import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { formatDayAndMonth, formatTimeOfDay, getSingaporeDate } from '../../core/time/singaporeTime';
import type { SourceStatus } from '../../state/weather/sourceStatus';
import { Notice } from '../components/Notice';
import { useNowMs } from '../hooks/useNowMs';

export const DATA_UNAVAILABLE_MESSAGE = 'Data unavailable';
export const OFFLINE_MESSAGE = "You're offline";

export function OfflineBar({ updatedAtMs }: { updatedAtMs: number }): ReactElement {
  const isToday = getSingaporeDate(updatedAtMs) === getSingaporeDate(useNowMs());
  const dateSuffix = isToday ? '' : `, ${formatDayAndMonth(updatedAtMs)}`;
  return (
    <Notice
      icon={CloudSlashIcon}
      message={`Offline · updated ${formatTimeOfDay(updatedAtMs)}${dateSuffix}`}
    />
  );
}

function UnavailableBar(): ReactElement {
  return <Notice icon={WarningCircleIcon} message={DATA_UNAVAILABLE_MESSAGE} />;
}

/** The bars that go above cached data whose source is failing or offline. A healthy source has none. */
export function SourceNotices({ status }: { status: SourceStatus }): ReactElement {
  return (
    <>
      {status.isUnavailable && <UnavailableBar />}
      {status.offlineUpdatedAtMs !== undefined && <OfflineBar updatedAtMs={status.offlineUpdatedAtMs} />}
    </>
  );
}
