import path from 'node:path';
import type { Command } from 'commander';
import { wrapError } from '@/content/archives/wrap-error';
import { importCommentary } from '@/server/study/import-commentary';
import { runWithDatabase } from './run-with-database';

/** npm runs a script in the package's root, and puts the caller's directory in INIT_CWD. */
function resolveDirectory(input: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', input);
}

export function addCommentaryCommands(program: Command): void {
  program
    .command('import-commentary')
    .description('import the standard commentaries, skipping those that are unchanged')
    .argument('[directory]', 'also import the works in its sources.json', resolveDirectory)
    .action((directory: string | undefined) =>
      runWithDatabase(async (_database, pool) => {
        const { imported, unchanged } = await importCommentary(pool, {
          directory,
          reportProgress: console.log,
        }).catch((error: unknown) => {
          throw wrapError('Nothing was imported', error);
        });
        console.log(`Works imported: ${imported.length}. Unchanged: ${unchanged.length}.`);
      })
    );
}
