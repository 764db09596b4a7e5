import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from '../support/launchApp';

const CHART_WIDTH = 390;

/** Drags the chart named `label` through each of `hours`, then lifts the finger. */
export async function dragChart(label: string, ...hours: number[]) {
  const moves = hours.map((hour) => ({ state: State.ACTIVE, x: (hour / 24) * CHART_WIDTH }));
  act(() => fireGestureHandler(getByGestureTestId(label), moves));
  await advanceTime();
}

export async function adjustChart(label: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
