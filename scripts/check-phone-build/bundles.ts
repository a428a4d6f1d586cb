import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TRANSLATION_IDS } from '@/lib/bible/translations';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const MAX_DATABASE_BYTES = 60_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|server|content|__tests__|e2e|bench)\//;

const formatMegabytes = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(2)} MB`;
const hashFile = (filePath: string) =>
  createHash('md5').update(readFileSync(filePath)).digest('hex');
const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

function checkTranslations(databasePaths: string[]): void {
  const bundledHashes = databasePaths.map(hashFile);
  const missingIds = TRANSLATION_IDS.filter((translationId) => {
    const builtPath = `assets/bibles/${translationId}.db`;
    return !existsSync(builtPath) || !bundledHashes.includes(hashFile(builtPath));
  });
  assert.ok(
    missingIds.length === 0,
    `The bundle lacks ${missingIds.join(', ')}. Run: npm run content -- --require-all`
  );
}

function checkSources(sourceMapPath: string): void {
  const sources: string[] = readJson(sourceMapPath).sources;
  // Also proves that paths have the form that FORBIDDEN_SOURCE expects.
  assert.ok(sources.includes('/index.ts'), `${sourceMapPath} lacks the phone entry`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    []
  );
}

export function checkBundles(exportDirectory: string): void {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));

  for (const platform of ['ios', 'android']) {
    const { bundle, assets }: PlatformMetadata = fileMetadata[platform];
    const bundlePath = path.join(exportDirectory, bundle);
    const databasePaths = assets
      .filter((asset) => asset.ext === 'db')
      .map((asset) => path.join(exportDirectory, asset.path));
    checkSources(`${bundlePath}.map`);
    checkTranslations(databasePaths);

    const databaseBytes = databasePaths.reduce((total, file) => total + statSync(file).size, 0);
    const format = bundle.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript';
    console.log(
      `${platform}: ${formatMegabytes(statSync(bundlePath).size)} of ${format}, ` +
        `${databasePaths.length} translations in ${formatMegabytes(databaseBytes)}`
    );
    assert.ok(
      databaseBytes <= MAX_DATABASE_BYTES,
      `The translations exceed ${formatMegabytes(MAX_DATABASE_BYTES)}`
    );
  }
}
