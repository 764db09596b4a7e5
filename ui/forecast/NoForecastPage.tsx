import type { ReactElement } from 'react';
import type { SourceStatus } from '../../state/weather/sourceStatus';
import { NoDataState } from '../weather/NoDataState';
import { RefreshableScrollView } from '../weather/RefreshableScrollView';
import { OfflineBar } from '../weather/SourceNotices';

/** A tab with nothing to show. If its cache has expired, the bar gives the time of the last update. */
export function NoForecastPage({ status, subject }: { status: SourceStatus; subject: string }): ReactElement {
  return (
    <RefreshableScrollView>
      {status.offlineUpdatedAtMs !== undefined && <OfflineBar updatedAtMs={status.offlineUpdatedAtMs} />}
      <NoDataState subject={subject} />
    </RefreshableScrollView>
  );
}
