import { openVoices, submitVoice, VOICE_FIELD } from './support/community';
import { expect, test } from './support/fixtures';

test('damaged settings fall back one by one, and nothing else is lost', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone({
    member: await backend.signInMember(),
    deviceState: { theme: 'dark' },
  });
  await phone.goToVerse('Ruth 1:16');
  await phone.tapButton('Save');
  await phone.page.evaluate(() => {
    localStorage.setItem('wicklight/v1/device/textSize', '"enormous"');
    localStorage.setItem('wicklight/v1/device/storePlan', '{"product":');
    localStorage.setItem('wicklight/v1/device/positionSync', '[]');
  });
  await phone.restartApp();
  await phone.expectReference('Ruth 1:16');
  await expect(phone.getButton('Remove from Saved')).toBeVisible();
  await phone.openTab('Settings');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveText([
    'M',
    'Dark',
    '3 days',
  ]);
});

test('a failed write is reported, and retried until the draft is stored', async ({
  openPhone,
  backend,
}) => {
  const phone = await openVoices(
    await openPhone({ member: await backend.signInMember(), expectedLog: /^\[write\]/ })
  );
  await phone.page.evaluate(() => {
    window.originalSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await phone.getField(VOICE_FIELD).fill('Kept in memory');
  await expect(phone.getText("This phone couldn't save your latest change")).toBeVisible();

  await phone.page.evaluate(() => {
    Storage.prototype.setItem = window.originalSetItem;
  });
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Kept in memory'));
  await phone.restartApp();
  await openVoices(phone);
  await expect(phone.getField(VOICE_FIELD)).toHaveValue('Kept in memory');
});

for (const behavior of ['hanging', 'html']) {
  test(`a post to a server that is ${behavior} fails plainly and keeps the draft`, async ({
    openPhone,
    backend,
  }) => {
    const phone = await openVoices(await openPhone({ member: await backend.signInMember() }));
    await phone.setApiBehavior(behavior);
    await submitVoice(phone, 'Not lost');
    await expect(phone.page.getByRole('alert')).toContainText(
      "Wicklight's server can't be reached"
    );
    await expect(phone.getField(VOICE_FIELD)).toHaveValue('Not lost');
  });
}

test('a render error shows the error screen, and "Try again" returns to the verse', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone({ member: await backend.signInMember(), expectedLog: /TypeError/ });
  await phone.goToVerse('Ruth 1:16');
  const malformedPage = {
    items: [{ id: '1', createdAt: '2027-01-01T00:00:00Z' }],
    nextCursor: null,
  };
  await phone.page.route('**/voices?*', (route) =>
    route.fulfill({ json: malformedPage, headers: { 'access-control-allow-origin': '*' } })
  );
  await phone.tapButton('Voices');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await phone.tapButton('Try again');
  await phone.expectReference('Ruth 1:16');
});
