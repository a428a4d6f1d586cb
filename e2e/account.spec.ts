import { openVoices, readAmenCount, submitVoice, VOICE_FIELD } from './support/community';
import { expect, test } from './support/fixtures';

const EMAIL = 'ana@example.org';
const CODE_FIELD = 'Six-digit code';

async function openSignIn(openPhone, options?) {
  const phone = await openPhone(options);
  await phone.openSetting(phone.strings.signIn.title);
  return phone;
}

async function addAuthenticator({ cdpSession }) {
  await cdpSession.send('WebAuthn.enable');
  const options = {
    protocol: 'ctap2',
    transport: 'internal',
    hasResidentKey: true,
    hasUserVerification: true,
    isUserVerified: true,
  };
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', { options });
}

test.describe('email code', () => {
  test('accepts an untidy address and a pasted code', async ({ openPhone }) => {
    const phone = await openSignIn(openPhone);
    const code = await phone.requestCode(' Ana@Example.org ');
    await phone.getField(CODE_FIELD).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(phone.getButton(`Account, ${EMAIL}`)).toBeVisible();
  });

  test('names an incorrect code', async ({ openPhone }) => {
    const phone = await openSignIn(openPhone);
    const code = await phone.requestCode(EMAIL);
    await phone.getField(CODE_FIELD).fill(code === '000000' ? '111111' : '000000');
    await expect(phone.getText("That code isn't right")).toBeVisible();
  });

  test('names an expired code', async ({ openPhone, backend }) => {
    const phone = await openSignIn(openPhone);
    const code = await phone.requestCode(EMAIL);
    await backend.database.updateTable('sign_in_code').set({ expires_at: '2000-01-01' }).execute();
    await phone.getField(CODE_FIELD).fill(code);
    await expect(phone.getText('That code has expired')).toBeVisible();
  });

  test('names mail that could not be sent', async ({ openPhone, backend }) => {
    backend.context.mailer.sendMail = () => Promise.reject(new Error('SMTP is down'));
    backend.server.log.level = 'silent';
    const phone = await openSignIn(openPhone);
    await phone.getField('Email address').fill(EMAIL);
    await phone.tapButton('Email me a code');
    await expect(phone.getText("We couldn't send the email")).toBeVisible();
  });

  test('resends only after the countdown', async ({ openPhone, backend }) => {
    const phone = await openSignIn(openPhone, { clockTime: Date.now() });
    await phone.requestCode(EMAIL);
    await expect(phone.getButton(/^Send a new code in \d+ s/)).toBeDisabled();
    await phone.page.clock.fastForward(30_000);
    await phone.tapButton('Send a new code');
    await expect.poll(() => backend.sentMails.length).toBe(2);
  });

  test("is mailed in the reader's language", async ({ openPhone, backend }) => {
    const phone = await openSignIn(openPhone, { locale: 'es-MX' });
    await phone.requestCode(EMAIL);
    expect(backend.sentMails[0].subject).toContain('código');
  });
});

test.describe('passkeys', () => {
  test('a passkey signs in without typing', async ({ openPhone, backend }) => {
    const phone = await openPhone({ member: await backend.signInMember({ email: EMAIL }) });
    await addAuthenticator(phone);
    await phone.openSetting('Account');
    await phone.tapButton('Add a passkey');
    await expect(phone.getText('Not used yet')).toBeVisible();
    await phone.tapButton('Sign out');
    await phone.tapButton(/^Sign in, /);
    await phone.tapButton('Use a passkey');
    await expect(phone.getButton(`Account, ${EMAIL}`)).toBeVisible();
  });

  test('a removed passkey no longer signs in', async ({ openPhone, backend }) => {
    const phone = await openPhone({ member: await backend.signInMember() });
    await addAuthenticator(phone);
    await phone.openSetting('Account');
    await phone.tapButton('Add a passkey');
    await phone.tapButton(/^Remove: Added/);
    await expect(phone.getText('Not used yet')).toBeHidden();
    await phone.tapButton('Sign out');
    await phone.tapButton(/^Sign in, /);
    await phone.tapButton('Use a passkey');
    await expect(phone.getText("That passkey didn't work")).toBeVisible();
  });

  test('a cancelled prompt is not an error', async ({ openPhone }) => {
    const phone = await openSignIn(openPhone);
    // With no credential, the authenticator rejects exactly as a cancelled prompt does.
    await addAuthenticator(phone);
    const optionsResponse = phone.page.waitForResponse('**/auth/passkey/options');
    await phone.tapButton('Use a passkey');
    await optionsResponse;
    await expect(phone.getButton('Use a passkey')).toBeEnabled();
    await expect(phone.page.getByRole('alert')).toBeHidden();
  });
});

test('the display name can be changed', async ({ openPhone, backend }) => {
  const member = await backend.signInMember();
  const phone = await openPhone({ member });
  await phone.openSetting('Account');
  await phone.getField('Display name').fill(' New name ');
  await phone.tapButton('Save name');
  await expect(phone.getText('Name saved')).toBeVisible();
  expect((await member.get('/me')).body.displayName).toBe('New name');
});

test('signing out ends the token', async ({ openPhone, backend }) => {
  const member = await backend.signInMember();
  await (await openPhone({ member })).signOut();
  expect((await member.get('/me')).status).toBe(401);
});

test('an account can be deleted from the paywall', async ({ openPhone, backend }) => {
  const phone = await openPhone({
    plan: null,
    member: await backend.signInMember({ hasPlan: false }),
  });
  await phone.tapButton('Account');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await expect(phone.getText('Account deleted')).toBeVisible();
  expect(await backend.database.selectFrom('account').selectAll().execute()).toEqual([]);
});

test('a token that ended while the app was closed opens sign-in at launch', async ({
  openPhone,
  backend,
}) => {
  const member = await backend.signInMember();
  await member.post('/auth/sign-out');
  const phone = await openPhone({ member });
  await expect(phone.getField('Email address')).toHaveValue(member.account.email);
});

test('a 401 opens sign-in and keeps the position and the draft', async ({ openPhone, backend }) => {
  const member = await backend.signInMember();
  const phone = await openPhone({ member });
  await phone.goToVerse('Ruth 1:16');
  await openVoices(phone);
  await phone.getField(VOICE_FIELD).fill('An unsent thought');
  await member.post('/auth/sign-out');
  await expect(phone.getText('Please sign in again')).toBeVisible();

  await phone.completeSignIn(member.account.email);
  await expect(phone.getField(VOICE_FIELD)).toHaveValue('An unsent thought');
  await phone.tapButton('Back');
  await phone.expectReference('Ruth 1:16');
});

test("the next account gets none of the previous one's drafts or queued Amens", async ({
  openPhone,
  backend,
}) => {
  const member = await backend.signInMember();
  const phone = await openPhone({ member, isOffline: true });
  await phone.tapButton(/^Say Amen/);
  await openVoices(phone);
  await submitVoice(phone, 'A private draft');
  await member.post('/auth/sign-out');
  await phone.setOffline(false);

  await phone.completeSignIn(EMAIL);
  await expect(phone.getText('No voices yet')).toBeVisible();
  await expect(phone.getField(VOICE_FIELD)).toHaveValue('');
  await phone.tapButton('Back');
  await expect(phone.getButton('Say Amen, 0 so far')).toBeVisible();
  expect(await readAmenCount(backend)).toBe(0);
});
