import { parseArgs } from 'node:util';
import { buildBibles } from '@/content/bibles/build-bibles';

async function buildContent(): Promise<void> {
  const { values } = parseArgs({
    options: { 'require-all': { type: 'boolean' }, 'output-directory': { type: 'string' } },
  });
  const { unavailableIds } = await buildBibles({
    ...(values['require-all'] && { requireAll: true }),
    outputDirectory: values['output-directory'],
    onDownloadStart: ({ repo, pathspec }) => console.log(`Downloading ${repo}: ${pathspec}`),
    onProgress: console.log,
  });
  if (unavailableIds.length > 0) {
    console.log(
      `Left out ${unavailableIds.join(', ')}: not in CONTENT_MIRROR, and the download failed. ` +
        'Retry with: npm run content -- --require-all'
    );
  }
}

buildContent().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
