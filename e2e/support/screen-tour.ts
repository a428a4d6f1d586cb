import { randomUUID } from 'node:crypto';
import { seedSamplePosts } from '@/dev/server/sample-posts';
import { importCommentary } from '@/server/study/import-commentary';
import { expect } from './fixtures';

const TOUR_EMAIL = 'moderator@example.org';

/** Gives every list on the tour something to show. */
export async function seedTour(backend) {
  const author = await backend.signInMember({ displayName: 'Reader One' });
  const reporter = await backend.signInMember({ displayName: 'A reader with a very long name' });
  await backend.signInMember({
    email: TOUR_EMAIL,
    role: 'moderator',
    displayName: null,
    acceptedGuidelines: false,
    hasPlan: false,
  });
  await seedSamplePosts(backend.context, [author.account, reporter.account]);
  const { body: voice } = await author.post('/voices', {
    id: randomUUID(),
    ref: '43.11.35',
    body: 'Visit my shop for the best prices.',
  });
  await reporter.post('/reports', {
    targetType: 'voice',
    targetId: voice.id,
    reason: 'spam',
    note: 'An advertisement.',
  });
  await importCommentary(backend.context.pool, { sourceIds: ['henry-concise', 'scofield'] });
}

async function tourFirstLaunch(phone, inspectScreen) {
  const { strings } = phone;
  await expect(phone.page.getByTestId('verse-preview')).toBeVisible();
  await inspectScreen('onboarding');
  await phone.tapButton(strings.onboarding.continue);
  await expect(phone.getButton(strings.paywall.subscribe)).toBeVisible();
  await inspectScreen('paywall');
  await phone.tapButton(strings.legal.privacy.title);
  await inspectScreen('legal');
  await phone.tapButton(strings.common.back);
  await phone.tapButton(strings.paywall.subscribe);
}

async function tourFeed(phone, inspectScreen) {
  const { strings, matchLabel } = phone;
  await phone.tapButton(strings.feed.save);
  await inspectScreen('first-verse');
  await phone.openLink('/verse/43.14.6');
  await expect(phone.getButton(strings.feed.readOnFromHere)).toBeVisible();
  await phone.tapButton(strings.feed.save);
  await phone.tapButton(matchLabel(strings.feed.sayAmen));
  await inspectScreen('feed');
  await phone.openLink('/verse/19.23.1');
  await phone.tapButton(strings.listen.title);
  await phone.tapButton(strings.listen.pause);
  await inspectScreen('listen');

  const sheetButtons = {
    'sleep-timer': strings.listen.sleepTimer,
    translations: matchLabel(strings.feed.changeTranslation),
    appearance: strings.feed.appearance,
    'verse-actions': strings.feed.verseActions,
  };
  for (const [screenName, label] of Object.entries(sheetButtons)) {
    await phone.tapButton(label);
    await inspectScreen(screenName);
    await phone.closeSheet();
  }
  await phone.tapButton(strings.listen.stop);
  await phone.tapButton(matchLabel(strings.feed.backToPosition));
}

async function tourPicker(phone, inspectScreen) {
  const { strings } = phone;
  await phone.openPicker();
  await inspectScreen('picker-books');
  await phone.tapButton('Job');
  await inspectScreen('picker-chapters');
  await phone.tapButton('19');
  await expect(phone.getButton('25')).toBeVisible();
  await inspectScreen('picker-verses');
  await phone.tapButton(strings.picker.chapters);
  await phone.tapButton(strings.picker.books);
  await phone.getField(strings.picker.reference).fill('2 thess 3 8');
  await expect(phone.getButton(/3:8/)).toBeVisible();
  await inspectScreen('picker-search');
  await phone.tapButton(/3:8/);
  await inspectScreen('long-book-name');
  await phone.openLink('/verse/66.22.21');
  await expect(phone.getText('22:21')).toBeVisible();
  await phone.swipe();
  await phone.getButton(strings.feed.end.restart).click({ trial: true });
  await inspectScreen('end');
  await phone.tapButton(strings.feed.end.restart);
}

async function tourStudy(phone, inspectScreen) {
  const { strings, page } = phone;
  await phone.tapButton(strings.study.title);
  await expect(page.getByTestId('study-entry').first()).toBeVisible();
  await inspectScreen('study');
  await phone.tapButton(strings.sources.title);
  await expect(page.getByTestId('study-source').first()).toBeVisible();
  await inspectScreen('sources');
  await phone.tapButton(strings.common.back);
  await phone.tapButton(strings.common.back);
}

async function tourVoices(phone, inspectScreen) {
  const { strings, matchLabel } = phone;
  const postMenu = phone.getButton(matchLabel(strings.posts.options)).first();
  await phone.tapButton(new RegExp(`^${strings.voices.title}`));
  await inspectScreen('voices-signed-out');
  await phone.tapButton(strings.signIn.title);
  await inspectScreen('sign-in');
  const code = await phone.requestCode(TOUR_EMAIL);
  await inspectScreen('sign-in-code');
  await phone.getField(strings.signIn.code).fill(code);
  await expect(postMenu).toBeVisible();
  await inspectScreen('voices');

  await postMenu.click();
  await phone.tapButton(strings.report.title);
  await inspectScreen('report');
  await phone.closeSheet();
  await postMenu.click();
  await phone.tapButton(matchLabel(strings.blocks.block));
  await inspectScreen('block');
  await phone.tapButton(strings.blocks.confirm);
  await expect(phone.sheet).toBeHidden();

  await phone.getField(strings.posts.voice.prompt).fill('Amen.');
  await phone.tapButton(strings.posts.send);
  await inspectScreen('guidelines');
  await phone.closeSheet();
  await phone.tapButton(strings.common.back);
}

async function tourTabs(phone, inspectScreen) {
  const { strings, page } = phone;
  await phone.openTab(strings.tabs.Today);
  await expect(phone.getText(strings.today.dailyVerse)).toBeVisible();
  await inspectScreen('today');
  await phone.tapButton(strings.streak.graceTitle);
  await inspectScreen('grace');
  await phone.closeSheet();
  await phone.openTab(strings.tabs.Prayer);
  await expect(page.getByTestId('post').first()).toBeVisible();
  await inspectScreen('prayer');
  await phone.openTab(strings.tabs.Saved);
  await expect(phone.getText('14:6')).toBeVisible();
  await inspectScreen('saved');
  await phone.openTab(strings.tabs.Settings);
  await inspectScreen('settings');

  const settingScreens = [
    ['account', strings.account.title, strings.account.addPasskey],
    ['blocked', strings.blocks.title, strings.blocks.remove],
    ['moderation', strings.moderation.title, strings.moderation.actions.dismiss],
    ['help', strings.help.title, strings.help.manage],
    ['credits', strings.credits.title, strings.credits.scripture],
  ];
  for (const [screenName, title, loadedText] of settingScreens) {
    await phone.openSetting(title);
    await expect(phone.getText(loadedText)).toBeVisible();
    await inspectScreen(screenName);
    await phone.tapButton(strings.common.back);
  }
}

/** Visits every screen and sheet as a new user would, calling `inspectScreen(name)` on each. */
export async function tourScreens(phone, inspectScreen) {
  for (const tour of [tourFirstLaunch, tourFeed, tourPicker, tourStudy, tourVoices, tourTabs]) {
    await tour(phone, inspectScreen);
  }
}
