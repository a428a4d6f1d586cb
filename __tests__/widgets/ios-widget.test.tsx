import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { beforeAll, expect, jest, test } from '@jest/globals';
import { selectDailyRef } from '@/lib/daily/daily-verse';
import { initializeI18n } from '@/services/language/i18n';
import { COLORS } from '@/theme/colors';
import { phoneWidgetPublisher } from '@/widgets/phone-widgets';
import { buildContent } from './widget-fixture';

/** What the app hands to the extension. */
const mockStorage = {};
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout) => ({
    updateTimeline: (entries) => Object.assign(mockStorage, { layout, entries }),
  }),
}));

const HOME_FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];
const FAMILIES = [...HOME_FAMILIES, 'accessoryRectangular', 'accessoryInline'];
const TODAY_REF = selectDailyRef('2027-03-01');

beforeAll(() => {
  initializeI18n();
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });
});

/** Runs the compiled layout as the extension does, with no access to the app's modules. */
function evaluateLayout(props, environment) {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const layout = runInNewContext(`(${mockStorage.layout})`, {
    ...modifiers,
    ...Object.fromEntries(['HStack', 'Spacer', 'Text', 'VStack'].map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return layout(props, { widgetFamily: 'systemMedium', widgetContentMargins: {}, ...environment });
}

async function renderWidget({ entryIndex = 0, theme = 'system', ...environment }) {
  await phoneWidgetPublisher.publish(buildContent({ theme }));
  return evaluateLayout(mockStorage.entries.at(entryIndex).props, environment);
}

const listTexts = (node) =>
  node.type === 'Text' ? [node.children] : [node.children ?? []].flat().flatMap(listTexts);

test.each(HOME_FAMILIES)('%s shows the verse and its citation', async (widgetFamily) => {
  expect(listTexts(await renderWidget({ widgetFamily }))).toEqual([
    'DAILY VERSE',
    `Text of ${TODAY_REF}`,
    `Label of ${TODAY_REF}`,
    'KJV',
  ]);
});

test.each([
  ['accessoryRectangular', [`Label of ${TODAY_REF}`, `Text of ${TODAY_REF}`]],
  ['accessoryInline', [`Label of ${TODAY_REF}`]],
])('%s shows the verse on the lock screen', async (widgetFamily, expectedTexts) => {
  expect(listTexts(await renderWidget({ widgetFamily }))).toEqual(expectedTexts);
});

test.each(FAMILIES)('%s links to the verse that it shows a month later', async (widgetFamily) => {
  const root = await renderWidget({ widgetFamily, entryIndex: 31 });
  expect(root.modifiers).toContainEqual(
    modifiers.widgetURL(`wicklight://verse/${selectDailyRef('2027-04-01')}?origin=widget`)
  );
});

test.each([
  ['system', 'light', 'day'],
  ['system', 'dark', 'dark'],
  ['day', 'dark', 'day'],
  ['dark', 'light', 'dark'],
])('theme %s on a %s phone has the %s background', async (theme, colorScheme, expectedTheme) => {
  const root = await renderWidget({ theme, colorScheme });
  expect(root.modifiers).toContainEqual(
    modifiers.containerBackground(COLORS[expectedTheme].page, 'widget')
  );
});

test('has light text where the system removes the background', async () => {
  const root = await renderWidget({ theme: 'day', showsContainerBackground: false });
  expect(root.children[1].modifiers).toContainEqual(modifiers.foregroundStyle('white'));
});

test('paints its own background on iOS 16', async () => {
  const root = await renderWidget({ widgetContentMargins: undefined });
  expect(root.modifiers).toContainEqual(modifiers.background(COLORS.day.page));
});

test('asks to open the app once the timeline has ended', async () => {
  expect(listTexts(await renderWidget({ entryIndex: -1 }))).toContainEqual(
    expect.stringMatching(/^Open Wicklight/)
  );
});

test("renders WidgetKit's placeholder, which has no props", async () => {
  await phoneWidgetPublisher.publish(buildContent());
  expect(listTexts(evaluateLayout({}, {}))).toEqual([]);
});
