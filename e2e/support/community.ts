import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';

export const VOICE_FIELD = 'What did you take from this verse?';
export const PRAYER_FIELD = 'What can we pray for?';

export async function createVoice(member, body, ref = '1.1.1') {
  return (await member.post('/voices', { id: randomUUID(), ref, body })).body;
}

export async function createPrayer(member, body) {
  const nameShown = member.account.displayName;
  return (await member.post('/prayers', { id: randomUUID(), nameShown, body })).body;
}

export function getPost(phone, text?) {
  return phone.page.getByTestId('post').filter({ hasText: text, visible: true });
}

export async function openVoices(phone) {
  await phone.tapButton(/^Voices/);
  await expect(phone.getField(VOICE_FIELD)).toBeVisible();
  return phone;
}

export async function submitVoice(phone, body) {
  await phone.getField(VOICE_FIELD).fill(body);
  await phone.tapButton('Post');
}

export async function choosePostAction(phone, text, actionName) {
  await getPost(phone, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await phone.tapButton(actionName);
}

export async function submitReport(phone, reason, note = '') {
  await phone.selectOption(reason);
  await phone.getField('Note (optional)').fill(note);
  await phone.tapButton('Send report');
  await expect(phone.sheet).toBeHidden();
}

export async function readAmenCount(backend, ref = '1.1.1') {
  return (await backend.anonymous.get(`/counts?refs=${ref}`)).body.items[0].amenCount;
}
