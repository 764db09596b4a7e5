import { type ReactElement, useState } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { Screen } from '../components/Screen';
import { DailyTab } from './daily/DailyTab';
import { NowTab } from './now/NowTab';
import { SegmentedTabBar } from './SegmentedTabBar';
import { ThreeHourlyTab } from './threeHourly/ThreeHourlyTab';

// The elements are constant, so a page change does not re-render the pages during its animation.
const TABS = [
  { label: '7 days', page: <DailyTab key="daily" /> },
  { label: '3-hourly', page: <ThreeHourlyTab key="threeHourly" /> },
  { label: 'Now', page: <NowTab key="now" /> },
];

export function ForecastScreen(): ReactElement {
  const { Pager } = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <Screen title="Forecast">
      <SegmentedTabBar
        labels={TABS.map(({ label }) => label)}
        selectedIndex={pageIndex}
        onSelect={setPageIndex}
      />
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {TABS.map(({ page }) => page)}
      </Pager>
    </Screen>
  );
}
