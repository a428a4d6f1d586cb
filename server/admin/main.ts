import { Command } from 'commander';
import { addAccountCommands } from './account-commands';
import { addCommentaryCommands } from './commentary-commands';

const program = new Command('npm run admin --').description('Operator commands for DATABASE_URL');
addAccountCommands(program);
addCommentaryCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
