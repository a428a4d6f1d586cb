/** Returns a function that lists each `{text, language, volume}` spoken from now on. */
export async function recordSpeech({ page }) {
  await page.evaluate(() => {
    window.utterances = [];
    addEventListener('wicklight:speak', (event) => window.utterances.push(event.detail));
  });
  return () => page.evaluate(() => window.utterances);
}
