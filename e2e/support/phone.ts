import { expect } from '@playwright/test';
import { deliverLink } from '@/dev/harness/links';
import { swipeFeed } from '@/dev/harness/touch';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';

/** What a person can do with the app on one phone. */
export async function createPhone(page, backend, locale) {
  const cdpSession = await page.context().newCDPSession(page);
  const strings = { es, fr }[locale.slice(0, 2)] ?? en;
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const tapButton = (name) => getButton(name).click();
  /** Matches a label whatever its interpolated values are. */
  const matchLabel = (template) => new RegExp(template.replace(/\{\{\w+\}\}/g, '.+'));

  const phone = {
    page,
    cdpSession,
    strings,
    verseText: page.getByTestId('verse-text'),
    sheet: page.getByRole('dialog'),
    getButton,
    getField,
    tapButton,
    matchLabel,
    getText: (text) => page.getByText(text).filter({ visible: true }),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    selectOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    swipe: (count = 1) => swipeFeed(cdpSession, count),
    restartApp: () => page.reload(),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    async expectReference(reference) {
      await expect(page.getByTestId('verse-reference')).toHaveText(reference);
      await expect(phone.verseText).toBeInViewport();
    },

    async closeSheet() {
      await tapButton(strings.common.close);
      await expect(phone.sheet).toBeHidden();
    },

    openPicker: () => tapButton(matchLabel(strings.feed.choosePassage)),

    async goToVerse(reference) {
      await phone.openPicker();
      await getField(strings.picker.reference).fill(reference);
      await page.keyboard.press('Enter');
      await phone.expectReference(reference);
    },

    async switchTranslation(name) {
      await tapButton(matchLabel(strings.feed.changeTranslation));
      await phone.selectOption(new RegExp(name));
      await expect(phone.sheet).toBeHidden();
    },

    openLink: (path) => deliverLink(page, path),

    setForeground: (isForeground) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isForeground ? 'visible' : 'hidden'
      ),

    async reopenApp() {
      await phone.setForeground(false);
      await phone.setForeground(true);
    },

    /** On the sign-in screen. Resolves to the code that was mailed. */
    async requestCode(email) {
      await getField(strings.signIn.email).fill(email);
      await tapButton(strings.signIn.sendCode);
      await expect(getField(strings.signIn.code)).toBeVisible();
      return backend.getLastCode(email.trim().toLowerCase());
    },

    async completeSignIn(email) {
      const code = await phone.requestCode(email);
      await getField(strings.signIn.code).fill(code);
      await expect(getField(strings.signIn.code)).toBeHidden();
    },

    async openSetting(name) {
      await phone.openTab(strings.tabs.Settings);
      await tapButton(new RegExp(`^${name}`));
    },

    async signIn(email) {
      await phone.openSetting(strings.signIn.title);
      await phone.completeSignIn(email);
    },

    async signOut() {
      await phone.openSetting(strings.account.title);
      await tapButton(strings.account.signOut);
      await expect(phone.getText(strings.settings.signInDetail)).toBeVisible();
    },
  };
  return phone;
}
