import { importCommentary } from '@/server/study/import-commentary';
import { submitReport } from './support/community';
import { expect, test as phoneTest, requireTranslation } from './support/fixtures';
import { openAtVerse } from './support/scripture';

const PSALM_23 = '/verse/19.23.1';

const test = phoneTest.extend({
  /** Imports Henry and Spurgeon, and opens Study at a link. Options go to `openPhone`. */
  openStudy: async ({ openPhone, backend }, provide) => {
    await importCommentary(backend.context.pool, { sourceIds: ['henry-concise', 'spurgeon'] });
    await provide(async (path, options) => {
      const phone = await openPhone({ path, ...options });
      await phone.tapButton(phone.strings.study.title);
      return { ...phone, entries: phone.page.getByTestId('study-entry') };
    });
  },
});

test('a note on the verse comes before a note on its passage', async ({ openStudy }) => {
  const { entries } = await openStudy('/verse/19.23.3');
  await expect(entries).toHaveText([/Spurgeon.*On Psalm 23:3\D/s, /Henry.*On Psalm 23:1–6/s]);
});

test("the covered verses are in the reader's own numbering", async ({ openStudy }) => {
  requireTranslation('dra');
  const phone = await openStudy(PSALM_23);
  await phone.tapButton('Back');
  await phone.switchTranslation('Douay-Rheims');
  await phone.tapButton('Study');
  await expect(phone.getText('On Psalm 22:1–6')).toBeVisible();
});

test('Haydock shows in Tobit, and at the KJV number of a Psalm', async ({ openPhone, backend }) => {
  requireTranslation('dra');
  await importCommentary(backend.context.pool, { sourceIds: ['haydock'] });
  for (const [translation, reference] of [
    ['Douay-Rheims', 'Tobit 1:1'],
    ['King James', 'Psalm 23:1'],
  ]) {
    const phone = await openAtVerse(openPhone, translation, reference);
    await phone.tapButton('Study');
    await expect(phone.page.getByTestId('study-entry')).toHaveText([
      new RegExp(`Haydock.*On ${reference}`, 's'),
    ]);
  }
});

test('commentary is never set in the scripture font', async ({ openStudy }) => {
  const { page } = await openStudy(PSALM_23);
  await expect(page.getByTestId('study-text').first()).toHaveCSS('font-family', /^Inter/);
});

test('a screen reader hears the label first', async ({ openStudy }) => {
  const { entries } = await openStudy(PSALM_23);
  await expect(entries.first().getByRole('heading')).toHaveAccessibleName(
    /^Commentary Baptist C\. H\. Spurgeon/
  );
});

test('a copied entry carries the label and the citation', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23);
  await phone.getButton('Copy').first().click();
  await expect
    .poll(phone.readClipboard)
    .toMatch(
      /^Commentary on Psalm 23:1 \(not scripture\).*1869–1885\. Retrieved 7 January 2027\.$/s
    );
});

test('a long entry unfolds under "Read more"', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23);
  await phone.selectOption('Baptist');
  const text = phone.page.getByTestId('study-text').first();
  await expect(text).toHaveText(/…$/);
  await phone.tapButton('Read more');
  await expect(text).toHaveText(/^.{1000,}[^…]$/s);
});

test('the tradition filter is remembered, but never empties a verse', async ({ openStudy }) => {
  const phone = await openStudy('/verse/19.150.6');
  await phone.selectOption('Baptist');
  await phone.restartApp();
  await phone.tapButton('Study');
  await expect(phone.entries).toHaveText([/Spurgeon/]);
  await phone.tapButton('Next verse');
  await expect(phone.entries).toHaveText([/Henry.*On Proverbs 1:1/s]);
  await phone.tapButton('Previous verse');
  await expect(phone.entries).toHaveText([/Spurgeon/]);
});

test('a verse with nothing shows the empty state', async ({ openStudy }) => {
  const phone = await openStudy('/verse/9.25.40');
  await expect(phone.getText('No commentary on this verse yet')).toBeVisible();
});

test('a failed request never shows the empty state', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23, { isOffline: true });
  await expect(phone.getText('Commentary needs a connection the first time')).toBeVisible();
  await expect(phone.getText('No commentary on this verse yet')).toBeHidden();
});

test('a Spanish reader is told that the works are in English', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23, { locale: 'es-MX' });
  await expect(phone.getText('Estas obras están en inglés.')).toBeVisible();
});

test('a reported entry reaches the queue, and leaves the cache once a moderator hides it', async ({
  openStudy,
  openPhone,
  backend,
}) => {
  const phone = await openStudy(PSALM_23);
  await phone.getButton('Report a problem').first().click();
  await phone.completeSignIn('student@example.org');
  await submitReport(phone, 'Other', 'A scanning error');

  const moderator = await openPhone({ member: await backend.signInMember({ role: 'moderator' }) });
  await moderator.openSetting('Moderation');
  await expect(moderator.page.getByTestId('reported-post')).toHaveText(
    /Commentary.*Spurgeon.*A scanning error/s
  );
  await moderator.tapButton('Hide');
  await moderator.tapButton('Confirm');
  await expect(moderator.getText('Nothing to review')).toBeVisible();

  await phone.restartApp();
  await phone.tapButton('Study');
  await expect(phone.entries).toHaveText([/Henry/]);
});

test('a cached verse is revalidated by its ETag', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23);
  await expect(phone.entries).toHaveCount(2);
  await phone.restartApp();
  const response = phone.page.waitForResponse('**/study?*');
  await phone.tapButton('Study');
  expect((await response).status()).toBe(304);
  await expect(phone.entries).toHaveCount(2);
});

test('Sources describes each work', async ({ openStudy }) => {
  const phone = await openStudy(PSALM_23);
  await phone.tapButton('Sources');
  await expect(
    phone.getText('They are not scripture, and they disagree with each other')
  ).toBeVisible();
  await expect(phone.page.getByTestId('study-source').filter({ hasText: 'Spurgeon' })).toHaveText(
    /1885.*Baptists are Protestants.*2,416 notes on 2,418 verses, in 1 book.*Retrieved 7 January 2027.*Digital text: CrossWire/s
  );
});
