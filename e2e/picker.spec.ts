import { expect, requireTranslation, test } from './support/fixtures';

test('the picker lists only the verse numbers that the translation has', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.switchTranslation('World English');
  await phone.openPicker();
  await phone.selectOption('New');
  await phone.tapButton('Acts');
  await phone.tapButton('8');
  await expect(phone.getButton('36')).toBeVisible();
  await expect(phone.getButton('37')).toBeHidden();
  await phone.tapButton('38');
  await phone.expectReference('Acts 8:38');
});

test('Back returns to the previous step', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openPicker();
  await phone.tapButton('Ruth');
  await phone.tapButton('2');
  await phone.tapButton('Back');
  await expect(phone.getText('Choose a chapter')).toBeVisible();
});

test('a Catholic translation lists its books in its own order', async ({ openPhone }) => {
  requireTranslation('dra');
  const phone = await openPhone();
  await phone.switchTranslation('Douay-Rheims');
  await phone.openPicker();
  await expect(phone.getButton(/^(Nehemiah|Tobit|Judith|Esther)$/)).toHaveText([
    'Nehemiah',
    'Tobit',
    'Judith',
    'Esther',
  ]);
});

test('a typed reference opens its verse', async ({ openPhone }) => {
  const phone = await openPhone();
  for (const [input, expected] of [
    ['jn 3 16', 'John 3:16'],
    ['1 cor 13', '1 Corinthians 13:1'],
    ['Psaume 23', 'Psalm 23:1'],
    ['Juan 3,16', 'John 3:16'],
  ]) {
    await phone.openPicker();
    await phone.getField('Book or reference').fill(input);
    await phone.tapButton(new RegExp(`${expected} [A-Z]+$`));
    await phone.expectReference(expected);
  }
});

for (const [input, message] of [
  ['xyzzy 3', /can't read that as a reference/],
  ['John 99', /doesn't have John 99/],
  ['Acts 8:37', /doesn't have Acts 8:37/],
  ['Tobit', /doesn't have Tobit/],
]) {
  test(`the picker explains why "${input}" opens nothing`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.openPicker();
    await phone.getField('Book or reference').fill(input);
    await expect(phone.page.getByRole('alert')).toHaveText(message);
  });
}
