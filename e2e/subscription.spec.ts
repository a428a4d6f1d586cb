import { ACTIVE_PLAN } from '@/dev/harness/phone-storage';
import { expect, requireTranslation, test } from './support/fixtures';

const FIRST_LAUNCH = { plan: null, deviceState: { hasOnboarded: false } };
const CANCELLED_PLAN = { ...ACTIVE_PLAN, expiresAt: '2027-03-01T00:00:00.000Z', willRenew: false };

test.describe('onboarding', () => {
  for (const [locale, translationId, reference] of [
    ['de-DE', 'bsb', 'Genesis 1:1 BSB'],
    ['es-AR', 'rv1909', 'Génesis 1:1 RV1909'],
    ['fr-CA', 'lsg1910', 'Genèse 1:1 LSG1910'],
  ]) {
    test(`the defaults for ${locale} lead through the paywall to ${reference}`, async ({
      openPhone,
    }) => {
      requireTranslation(translationId);
      const phone = await openPhone({ ...FIRST_LAUNCH, locale });
      await phone.tapButton(phone.strings.onboarding.continue);
      await phone.tapButton(phone.strings.paywall.subscribe);
      await expect(phone.page.getByRole('article')).toContainText(reference);
    });
  }

  test('the preview follows the chosen translation', async ({ openPhone }) => {
    const phone = await openPhone(FIRST_LAUNCH);
    await phone.tapButton(/^Translation/);
    await phone.selectOption(/King James/);
    await expect(phone.page.getByTestId('verse-preview')).toContainText(
      'Ye are the light of the world'
    );
  });

  test('the chosen pace applies to the first week', async ({ openPhone }) => {
    const phone = await openPhone({ deviceState: { hasOnboarded: false } });
    await phone.selectOption('7 days');
    await phone.tapButton('Continue');
    await phone.openTab('Today');
    await expect(phone.getText(/of 7 days/)).toBeVisible();
  });
});

test.describe('paywall', () => {
  test('the monthly plan has no trial', async ({ openPhone }) => {
    const phone = await openPhone({ plan: null });
    await phone.selectOption(/Monthly plan/);
    await expect(phone.getText('US$4.99 a month, starting today.')).toBeVisible();
  });

  test('a former subscriber is offered no trial', async ({ openPhone }) => {
    const phone = await openPhone({ plan: { ...ACTIVE_PLAN, status: 'expired' } });
    await expect(phone.getText('US$39.99 a year, starting today.')).toBeVisible();
    await expect(phone.getText('free trial')).toBeHidden();
  });

  for (const [outcome, message] of [
    ['failed', "The purchase didn't go through"],
    ['pending', 'The store is waiting for approval'],
  ]) {
    test(`a ${outcome} purchase says so`, async ({ openPhone }) => {
      const phone = await openPhone({ plan: null, path: `/?store=${outcome}` });
      await phone.tapButton('Subscribe');
      await expect(phone.getText(message)).toBeVisible();
    });
  }

  test('offline it asks to connect, and recovers by itself', async ({ openPhone }) => {
    const phone = await openPhone({ plan: null, isOffline: true });
    await expect(phone.getText('Connect to subscribe')).toBeVisible();
    await phone.setOffline(false);
    await expect(phone.getButton('Subscribe')).toBeVisible();
  });
});

test('a purchase made before sign-in reaches the server at sign-in', async ({
  openPhone,
  backend,
}) => {
  const member = await backend.signInMember({ hasPlan: false });
  const phone = await openPhone({ plan: null });
  await phone.tapButton('Subscribe');
  await phone.signIn(member.account.email);
  await expect
    .poll(async () => (await member.get('/entitlement')).body)
    .toMatchObject({ isActive: true, plan: { status: 'trial' } });
});

test('Help says when the purchase belongs to another account', async ({ openPhone, backend }) => {
  const phone = await openPhone({ member: await backend.signInMember({ hasPlan: false }) });
  await phone.signOut();
  await phone.signIn('second@example.org');
  await phone.openSetting('Help and billing');
  await expect(phone.getText('This purchase belongs to another Wicklight account')).toBeVisible();
});

test('a renewal reaches the server', async ({ openPhone, backend }) => {
  const member = await backend.signInMember({ hasPlan: false });
  const readStatus = async () => (await member.get('/entitlement')).body.plan?.status;
  const phone = await openPhone({ plan: null, member, clockTime: Date.now() });
  await phone.tapButton('Subscribe');
  await expect.poll(readStatus).toBe('trial');
  await phone.page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await phone.reopenApp();
  await expect.poll(readStatus).toBe('active');
});

test('offline, the last known plan holds for seven days past its expiry', async ({ openPhone }) => {
  const phone = await openPhone({
    plan: CANCELLED_PLAN,
    isOffline: true,
    clockTime: '2027-03-07T23:00:00Z',
  });
  await phone.expectReference('Genesis 1:1');
  await phone.page.clock.setSystemTime('2027-03-08T01:00:00Z');
  await phone.reopenApp();
  await expect(phone.getText('Connect to subscribe')).toBeVisible();
});

test("expiry shows the paywall and loses none of the reader's data", async ({ openPhone }) => {
  const phone = await openPhone({ plan: CANCELLED_PLAN, clockTime: '2027-02-28T23:00:00Z' });
  await phone.goToVerse('Ruth 1:16');
  await phone.tapButton('Save');
  await phone.page.clock.setSystemTime('2027-03-01T01:00:00Z');
  await phone.restartApp();
  await phone.tapButton('Subscribe');
  await phone.expectReference('Ruth 1:16');
  await expect(phone.getButton('Remove from Saved')).toBeVisible();
});

test.describe('a build without a store adapter', () => {
  const NO_STORE = { plan: null, path: '/?store=absent' };

  test('does not admit an account without a plan', async ({ openPhone }) => {
    const phone = await openPhone(NO_STORE);
    await expect(phone.getText('The store is unavailable')).toBeVisible();
    await phone.getButton('Sign in').first().click();
    await phone.completeSignIn('new@example.org');
    await expect(phone.getText("We haven't found an active plan")).toBeVisible();
  });

  test('admits an account with a plan, and keeps it after a 401', async ({
    openPhone,
    backend,
  }) => {
    const { account } = await backend.signInMember();
    const phone = await openPhone(NO_STORE);
    await phone.getButton('Sign in').first().click();
    await phone.completeSignIn(account.email);
    await phone.expectReference('Genesis 1:1');

    await backend.database.deleteFrom('session').execute();
    await phone.reopenApp();
    await expect(phone.getText('Please sign in again')).toBeVisible();
    await phone.restartApp();
    await phone.expectReference('Genesis 1:1');
  });
});
