import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { seedTour, tourScreens } from './support/screen-tour';

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

// Each language and each size appears in both themes.
const VARIANTS = [
  ['en-GB', 'light', PHONE],
  ['en-GB', 'dark', PHONE],
  ['es-MX', 'light', SMALL_PHONE],
  ['fr-CA', 'dark', SMALL_PHONE],
  ['fr-CA', 'light', TABLET],
  ['es-MX', 'dark', TABLET],
];

function listSmallTargets() {
  const controls = document.querySelectorAll(
    '[role=button], [role=radio], [role=tab], [role=link], input, textarea'
  );
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [locale, colorScheme, viewport] of VARIANTS) {
  const variantName = `${locale}-${colorScheme}-${viewport.width}`;

  test(`every screen is accessible in ${variantName}`, async ({ openPhone, backend }) => {
    test.slow();
    await seedTour(backend);
    const phone = await openPhone({
      locale,
      colorScheme,
      viewport,
      plan: null,
      deviceState: { hasOnboarded: false },
    });
    const { page } = phone;

    await tourScreens(phone, async (screenName) => {
      // A trial click waits until the sheet has stopped moving.
      if (await phone.sheet.isVisible())
        await phone.getButton(phone.strings.common.close).click({ trial: true });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      await page.screenshot({ path: `test-results/screens/${variantName}/${screenName}.png` });
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, screenName).toEqual([]);
      expect.soft(await page.evaluate(listSmallTargets), screenName).toEqual([]);
    });
  });
}
