import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** Ignores whitespace between XML tags. */
export function assertFileContains(filePath: string, expectedTexts: string[]): void {
  const content = readFileSync(filePath, 'utf8').replace(/>\s+</g, '><');
  for (const expectedText of expectedTexts) {
    assert.ok(content.includes(expectedText), `${filePath} lacks ${expectedText}`);
  }
}

/** Returns the first capture group of each match, sorted. */
export function findInFile(filePath: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), (match) => match[1]).sort();
}
