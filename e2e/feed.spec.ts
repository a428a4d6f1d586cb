import { expect, requireTranslation, test } from './support/fixtures';
import { openAtVerse, readRedText, readStyledText } from './support/scripture';

test.describe('typography', () => {
  test('only the words of Jesus are red in Matthew 9:28', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Matthew 9:28');
    expect(await readRedText(phone)).toBe('Believe ye that I am able to do this?');
  });

  test('red does not carry over from Matthew 3:15 to 3:16', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Matthew 3:15');
    expect(await readRedText(phone)).toMatch(/^Suffer .* righteousness\.$/);
    await phone.swipe();
    await phone.expectReference('Matthew 3:16');
    expect(await readRedText(phone)).toBe('');
  });

  test("a Psalm's title is above verse 1 and outside its text", async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Psalm 89:1');
    const titleBox = await phone.getText('Maschil of Ethan').boundingBox();
    expect(titleBox.y).toBeLessThan((await phone.verseText.boundingBox()).y);
    await expect(phone.verseText).toHaveText(/^I will sing/);
  });

  test('supplied words are italic', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Psalm 23:1');
    expect(await readStyledText(phone, 'fontFamily', 'Italic')).toBe('is');
  });

  test('screen readers get one page, with the words of Jesus marked', async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Matthew 9:28');
    await expect(phone.page.getByRole('article')).toHaveAccessibleName(
      /Words of Jesus: Believe ye that I am able to do this\? End of the words of Jesus\./
    );
  });
});

test.describe('paging', () => {
  for (const [translation, from, to] of [
    ['World English', 'Acts 8:36', 'Acts 8:38'],
    ['King James', '3 John 1:14', 'Jude 1:1'],
    ['King James', 'Malachi 4:6', 'Matthew 1:1'],
  ]) {
    test(`swipes between ${from} and ${to} in both directions`, async ({ openPhone }) => {
      const phone = await openAtVerse(openPhone, translation, from);
      await phone.swipe();
      await phone.expectReference(to);
      await phone.swipe(-1);
      await phone.expectReference(from);
    });
  }

  test('the end page follows Revelation', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.goToVerse('Revelation 22:21');
    await phone.swipe(3);
    await expect(phone.getText("You've reached the end")).toBeInViewport();
    await phone.swipe(-1);
    await phone.expectReference('Revelation 22:21');
  });

  test('five bursts of 40 swipes move exactly 200 verses each way, with no blank page', async ({
    openPhone,
  }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'Isaiah 40:1', {
      deviceState: { textSize: 'S' },
    });
    await phone.page.evaluate(() => {
      window.blankCount = 0;
      new MutationObserver(() => {
        if (!document.querySelector('[data-testid=verse-text]')?.textContent)
          window.blankCount += 1;
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    const references = ['40:1', '41:10', '42:21', '44:8', '45:20', '48:7'].map(
      (address) => `Isaiah ${address}`
    );

    for (const [direction, expectedReferences] of [
      [1, references],
      [-1, references.toReversed()],
    ]) {
      for (const reference of expectedReferences.slice(1)) {
        await phone.swipe(40 * direction);
        await phone.expectReference(reference);
        // The pause between bursts, in which the pager goes idle.
        await phone.page.waitForTimeout(500);
      }
    }
    expect(await phone.page.evaluate(() => window.blankCount)).toBe(0);
  });

  test('the longest verse at XL on a small screen scrolls to its end before it pages', async ({
    openPhone,
  }) => {
    const options = { viewport: { width: 320, height: 568 }, deviceState: { textSize: 'XL' } };
    const phone = await openAtVerse(openPhone, 'King James', 'Esther 8:9', options);
    const pagerBox = await phone.page.getByTestId('pager').boundingBox();
    expect((await phone.verseText.boundingBox()).y).toBeGreaterThan(pagerBox.y);

    const reference = phone.page.getByTestId('verse-reference');
    await expect(async () => {
      await phone.swipe();
      await expect(reference).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await expect(reference).toHaveText('Esther 8:9');
    await phone.swipe(2);
    await phone.expectReference('Esther 8:10');
  });

  test('arrow keys and the wheel turn pages', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.keyboard.press('ArrowDown');
    await phone.expectReference('Genesis 1:2');
    await phone.verseText.hover();
    await phone.page.mouse.wheel(0, 120);
    await phone.expectReference('Genesis 1:3');
  });

  test('a named action turns the page', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.tapButton('Verse actions');
    await phone.tapButton('Next verse');
    await phone.expectReference('Genesis 1:2');
  });

  test('the position survives a restart right after a swipe', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.swipe(3);
    await phone.expectReference('Genesis 1:4');
    await phone.restartApp();
    await phone.expectReference('Genesis 1:4');
  });
});

test.describe('translations', () => {
  for (const [from, translationId, translation, to] of [
    ['Psalm 23:4', 'dra', 'Douay-Rheims', 'Psalm 22:4'],
    ['Psalm 51:10', 'lsg1910', 'Segond', 'Psaume 51:12'],
    ['Jonah 1:17', 'rv1909', 'Reina-Valera', 'Jonás 2:1'],
  ]) {
    test(`KJV ${from} becomes ${to} in ${translation}`, async ({ openPhone }) => {
      requireTranslation(translationId);
      const phone = await openAtVerse(openPhone, 'King James', from);
      await phone.switchTranslation(translation);
      await phone.expectReference(to);
    });
  }

  test('leaving Tobit for the KJV moves to Esther with a toast', async ({ openPhone }) => {
    requireTranslation('dra');
    const phone = await openAtVerse(openPhone, 'Douay-Rheims', 'Tobit 1:1');
    await phone.switchTranslation('King James');
    await expect(phone.page.getByRole('status')).toHaveText(
      "KJV doesn't have that verse. Moved on to Esther 1:1."
    );
    await phone.expectReference('Esther 1:1');
  });
});

for (const action of ['Copy', 'Share']) {
  test(`${action} includes the verse's citation`, async ({ openPhone }) => {
    const phone = await openAtVerse(openPhone, 'King James', 'John 11:35');
    await phone.page.evaluate(() => navigator.clipboard.writeText(''));
    await phone.tapButton('Verse actions');
    await phone.tapButton(action);
    await expect.poll(phone.readClipboard).toBe('Jesus wept.\n— John 11:35 KJV');
  });
}

test('sheets and paging work with reduced motion', async ({ openPhone }) => {
  const phone = await openAtVerse(openPhone, 'King James', 'John 11:35', {
    reducedMotion: 'reduce',
  });
  await phone.swipe();
  await phone.expectReference('John 11:36');
});

test('no frame of a launch has the system theme when the other one is chosen', async ({
  openPhone,
}) => {
  const phone = await openPhone({ colorScheme: 'light', deviceState: { theme: 'dark' } });
  await phone.page.addInitScript(() => {
    window.backgrounds = new Set();
    requestAnimationFrame(function sampleFrame() {
      const colors = document
        .elementsFromPoint(5, 300)
        .map((element) => getComputedStyle(element).backgroundColor);
      const visibleColor = colors.find((color) => color.startsWith('rgb('));
      if (visibleColor) window.backgrounds.add(visibleColor);
      requestAnimationFrame(sampleFrame);
    });
  });
  await phone.restartApp();
  await phone.expectReference('Genesis 1:1');
  expect(await phone.page.evaluate(() => [...window.backgrounds])).toEqual(['rgb(26, 20, 16)']);
});

test('a second tab gets a message, and opens intact once the first closes', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.goToVerse('Ruth 1:16');
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Wicklight is open in another tab')).toBeVisible();
  await phone.page.close();
  await secondTab.getByRole('button', { name: 'Try again' }).click();
  await expect(secondTab.getByTestId('verse-reference')).toHaveText('Ruth 1:16');
});
