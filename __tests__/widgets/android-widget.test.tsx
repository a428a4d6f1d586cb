import { transformFileSync } from '@babel/core';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { selectDailyRef } from '@/lib/daily/daily-verse';
import { COLORS } from '@/theme/colors';
import { buildContent } from './widget-fixture';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const WIDGET_INFO = { widgetName: 'DailyVerse', widgetId: 1, width: 320, height: 180 };
const TODAY_REF = selectDailyRef('2027-03-01');
const drawWidgetById = jest.fn();
let asyncStorage;
let publishFromApp;
let runHeadlessTask;

// The library is real. Only its native module is replaced, which it looks up as it loads.
beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });
  drawWidgetById.mockClear();
  asyncStorage = jest.requireMock('@react-native-async-storage/async-storage');
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_key, getTask) => {
    runHeadlessTask = getTask();
  });
  const { phoneWidgetPublisher, registerWidgetTask } =
    jest.requireActual('@/widgets/phone-widgets');
  publishFromApp = (content) => {
    jest.requireActual('@/services/language/i18n').initializeI18n();
    return phoneWidgetPublisher.publish(content);
  };
  registerWidgetTask();
});

const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];
const listTexts = (tree) =>
  tree.type === 'TextWidget' ? [tree.props.text] : tree.children.flatMap(listTexts);

async function drawInBackground(size = {}) {
  await runHeadlessTask({ ...WIDGET_INFO, ...size, widgetAction: 'WIDGET_UPDATE' });
  return getDrawnTrees().light;
}

test("publishing draws today's verse", async () => {
  await publishFromApp(buildContent());
  expect(listTexts(getDrawnTrees().light)).toEqual([
    'DAILY VERSE',
    `Text of ${TODAY_REF}`,
    `Label of ${TODAY_REF}`,
    'KJV',
  ]);
});

test('the task shows and links to the right verse two years later', async () => {
  await publishFromApp(buildContent());
  jest.setSystemTime(new Date(2029, 2, 1, 0, 20));
  const expectedRef = selectDailyRef('2029-03-01');
  expect((await drawInBackground()).props).toMatchObject({
    accessibilityLabel: `Daily verse. Text of ${expectedRef} Label of ${expectedRef} KJV`,
    clickAction: 'OPEN_URI',
    clickActionData: { uri: `wicklight://verse/${expectedRef}?origin=widget` },
  });
});

test.each([
  ['system', 'day', 'dark'],
  ['day', 'day', 'day'],
  ['dark', 'dark', 'dark'],
])('theme %s is %s on a light phone and %s on a dark one', async (theme, lightTheme, darkTheme) => {
  await publishFromApp(buildContent({ theme }));
  expect(getDrawnTrees()).toMatchObject({
    light: { props: { backgroundColor: COLORS[lightTheme].page } },
    dark: { props: { backgroundColor: COLORS[darkTheme].page } },
  });
});

test('asks to open the app before the first launch', async () => {
  const tree = await drawInBackground();
  expect(tree.props.clickAction).toBe('OPEN_APP');
  expect(listTexts(tree)).toContainEqual(expect.stringMatching(/^Open Wicklight/));
});

test('asks to open the app when the stored content is damaged', async () => {
  await asyncStorage.setItem('wicklight/v1/widget', '{"versesByRef":');
  expect((await drawInBackground()).props.clickAction).toBe('OPEN_APP');
});

test('loads verses again only for another translation', async () => {
  await publishFromApp(buildContent());
  const loadVerse = jest.fn(buildContent().loadVerse);
  await publishFromApp(buildContent({ theme: 'dark', loadVerse }));
  expect(loadVerse).not.toHaveBeenCalled();
  await publishFromApp(buildContent({ translationId: 'web', loadVerse }));
  expect(loadVerse).toHaveBeenCalledWith(TODAY_REF);
});

test('the smallest size drops the heading and truncates a long verse at a legible size', async () => {
  const verse = { ...(await buildContent().loadVerse(TODAY_REF)), text: 'word '.repeat(52) };
  await publishFromApp(buildContent({ loadVerse: async () => verse }));
  const tree = await drawInBackground({ width: 180, height: 110 });
  expect(tree.children[0].children[0].props).toMatchObject({
    text: verse.text,
    fontSize: 12,
    maxLines: 3,
    truncate: 'END',
  });
});

test.each(['DailyVerseWidget.tsx', 'publisher.tsx'])(
  'React Compiler adds no hook to %s',
  (fileName) => {
    const caller = { name: 'metro', platform: 'android', supportsReactCompiler: true };
    const { code } = transformFileSync(`widgets/android/${fileName}`, { caller });
    expect(code).not.toContain('react/compiler-runtime');
  }
);
