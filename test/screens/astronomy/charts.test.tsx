import { screen } from '@testing-library/react-native';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';
import { adjustChart, dragChart } from './chartActions';
import { readGroup } from './readGroup';

test('a drag moves the countdown, the light and the position of the sun', async () => {
  await launchApp('/sun');

  await dragChart('Sun chart', 15, 19);

  expect(readGroup(/^Sunset in/)).toBe('Sunset in 17 min Golden hour · 3° up, WSW');
});

test('a drag tilts the crescent to be lit from below at dusk', async () => {
  jest.setSystemTime(Date.parse('2027-01-11T12:00:00+08:00'));
  await launchApp('/moon');

  await dragChart('Moon chart', 19.6);

  const [, { transform }] = screen.getByTestId('moon-shadow', { includeHiddenElements: true }).props.style;
  expect(parseFloat(transform[0].rotate)).toBeCloseTo(193, 0);
});

test('a drag ticks at each hour, and once more firmly at a turn of the tide', async () => {
  const playEffect = jest.fn();
  await launchApp('/tides', { services: { haptics: { playEffect } } });

  await dragChart('Tide chart', 18, 18.5, 19, 20.1, 20.15);

  expect(playEffect.mock.calls.flat()).toEqual(['selection', 'selection', 'impact']);
});

test('a drag does not render the curve again', async () => {
  await launchApp('/tides');
  const getCurveProps = () => screen.getByLabelText('Tide chart').findAllByType('RNSVGPath')[0].props;
  const initialProps = getCurveProps();

  await dragChart('Tide chart', 18);

  expect(getCurveProps() === initialProps).toBe(true);
});

test('returns to now after a drag', async () => {
  await launchApp('/sun');
  await dragChart('Sun chart', 19);

  await pressControl('Return to now');

  expect(screen.getByText('Sunset in 7 h 17 min')).toBeOnTheScreen();
});

test('drops the dragged time when the date changes', async () => {
  await launchApp('/sun');
  await dragChart('Sun chart', 19);

  await pressControl(/Tuesday 19 January/, 'radio');

  expect(screen.getByText('Sunset at 19:17')).toBeOnTheScreen();
});

test('a screen reader adjusts the time by 30 minutes', async () => {
  await launchApp('/tides');

  await adjustChart('Tide chart', 'increment');

  expect(screen.getByLabelText('Tide chart')).toHaveAccessibilityValue({
    text: '12:30. 1.0 m and falling. Low tide in 39 min',
  });
});

test('drops the dragged time when the app leaves the foreground', async () => {
  await launchApp('/sun');
  await dragChart('Sun chart', 19);

  await changePhone(() => phone.setInForeground(false));
  await changePhone(() => phone.setInForeground(true));

  expect(screen.getByText('Sunset in 7 h 17 min')).toBeOnTheScreen();
});
