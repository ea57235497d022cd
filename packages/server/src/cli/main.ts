import { Command } from 'commander';

import { addAccountCommands } from './accountCommands';
import { describeError } from './describeError';
import { addImportCommands } from './importCommands';

const program = new Command('npm run admin --').description('Operates the Phin database at DATABASE_URL.');
addImportCommands(program);
addAccountCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
