import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../core/time/durations';
import { createRadarFrame, createRadarFrames, NOON_MS } from '../../factories/weather';
import { advanceTime, changePhone, launchApp, pressControl } from '../support/launchApp';
import { getMapProps, listFeatures, listVisibleRasters } from '../support/nativeMap';
import { phone } from '../support/phone';

function getRadarTitle() {
  return screen.getByText(/^Radar \d/, { includeHiddenElements: true }).props.children;
}

test('draws the newest frame from a local file', async () => {
  await launchApp();

  expect(listVisibleRasters()).toMatchObject([{ url: `file:///mock/cache/radar/${NOON_MS}.png` }]);
});

test('loads tiles and glyphs from local files', async () => {
  await launchApp();

  expect(getMapProps().mapStyle).toMatchObject({
    glyphs: 'file:///mock/cache/glyphs/{fontstack}.pbf',
    sources: { basemap: { url: 'pmtiles://file:///mock/cache/asset' } },
  });
});

test('loops six frames from oldest to newest, 600 ms each', async () => {
  await launchApp();
  await pressControl('Animate', 'switch');

  const titles = [];
  for (let step = 0; step < 7; step += 1) {
    titles.push(getRadarTitle());
    await advanceTime(600);
  }

  expect(titles.join(', ')).toBe(
    'Radar 11:35, Radar 11:40, Radar 11:45, Radar 11:50, Radar 11:55, Radar 12:00, Radar 11:35',
  );
});

test('skips a missing frame', async () => {
  phone.api.routes['/v1/radar'] = createRadarFrames(6).filter((_frame, index) => index !== 1);
  await launchApp();
  await pressControl('Animate', 'switch');

  await advanceTime(600);

  expect(getRadarTitle()).toBe('Radar 11:45');
});

test('says that the animation is unavailable with one frame', async () => {
  phone.api.routes['/v1/radar'] = createRadarFrames(1);
  await launchApp();

  await pressControl('Animate', 'switch');

  expect(screen.getByText('Radar animation unavailable')).toBeOnTheScreen();
});

test('returns to the newest frame when the animation is turned off', async () => {
  await launchApp();
  await pressControl('Animate', 'switch');

  await pressControl('Animate', 'switch');

  expect(getRadarTitle()).toBe('Radar 12:00');
});

test('shows the frame that is chosen on the timeline', async () => {
  await launchApp();

  await pressControl('11:45', 'radio');

  expect(listVisibleRasters()).toMatchObject([
    { url: `file:///mock/cache/radar/${NOON_MS - 15 * MINUTE_MS}.png` },
  ]);
});

test('stops animating under another screen', async () => {
  await launchApp();
  await pressControl('Animate', 'switch');

  await pressControl('Bookmarks');
  await advanceTime(1200);

  expect(getRadarTitle()).toBe('Radar 11:35');
});

test('stops animating in the background', async () => {
  await launchApp();
  await pressControl('Animate', 'switch');

  await changePhone(() => phone.setInForeground(false));
  await advanceTime(1200);

  expect(getRadarTitle()).toBe('Radar 12:00');
});

test('re-renders only the radar layers and the radar panel at an animation step', async () => {
  await launchApp();
  await pressControl('Animate', 'switch');
  const listElements = (root) => root.findAll(() => true);
  const radarRoots = screen.UNSAFE_root.findAll(({ type }) =>
    ['RadarOverlays', 'RadarPanel'].includes(type.name),
  );
  const radarElements = new Set(radarRoots.flatMap(listElements));
  const otherElements = listElements(screen.UNSAFE_root).filter((element) => !radarElements.has(element));
  const previousProps = otherElements.map(({ props }) => props);

  await advanceTime(600);

  const renderedElements = otherElements.filter(({ props }, index) => props !== previousProps[index]);
  expect({ title: getRadarTitle(), renderCount: renderedElements.length }).toEqual({
    title: 'Radar 11:40',
    renderCount: 0,
  });
});

test('draws the shadow at 40% opacity, shifted by the motion vector', async () => {
  phone.api.routes['/v1/radar'] = [createRadarFrame(NOON_MS, { motionVector: { dx: 2223, dy: -1112 } })];
  await launchApp();

  await pressControl('+10 min rain shadow', 'switch');

  const [, shadow] = listVisibleRasters();
  expect({ opacity: shadow.paint['raster-opacity'], topLeft: shadow.corners[0] }).toEqual({
    opacity: 0.4,
    topLeft: [expect.closeTo(103.585, 4), expect.closeTo(1.465, 4)],
  });
});

test('says "No rain" for an empty frame', async () => {
  phone.api.routes['/v1/radar'] = [createRadarFrame(NOON_MS, { hasRain: false })];

  await launchApp();

  expect(screen.getByText('No rain')).toBeOnTheScreen();
});

test.each([
  [20, '20 min ago'],
  [21, 'Radar delayed'],
])('describes a newest frame that is %i minutes old as "%s"', async (ageMinutes, expectedText) => {
  phone.api.routes['/v1/radar'] = [createRadarFrame(NOON_MS - ageMinutes * MINUTE_MS)];

  await launchApp();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that the radar is unavailable when its images cannot be downloaded', async () => {
  phone.api.failRoute('/v1/radar/images');

  await launchApp();

  expect(within(screen.getByTestId('radar-panel')).getByText('Data unavailable')).toBeOnTheScreen();
});

test('keeps animating while the images are still downloading', async () => {
  const releaseImages = phone.api.holdRoute('/v1/radar/images');
  await launchApp();
  await pressControl('Animate', 'switch');

  releaseImages();
  await advanceTime(600);

  expect(getRadarTitle()).toBe('Radar 11:35');
});

test('explains a missing shadow when there is no wind', async () => {
  await launchApp();

  await pressControl('+10 min rain shadow', 'switch');

  expect(screen.getByText('No shadow: the wind is calm or not reported.')).toBeOnTheScreen();
});

test("outlines the radar's coverage", async () => {
  await launchApp();

  expect(listFeatures('radar-coverage')[0].geometry.coordinates).toEqual([
    [103.565, 1.475],
    [104.13, 1.475],
    [104.13, 1.156],
    [103.565, 1.156],
    [103.565, 1.475],
  ]);
});
