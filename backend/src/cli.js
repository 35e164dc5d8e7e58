import { Command } from 'commander';
import { registerAccountCommands } from './commands/account.commands.js';
import { registerImportCommands } from './commands/import.commands.js';
import { registerPreviewCommands } from './commands/preview.commands.js';
import { registerSetupCommands } from './commands/setup.commands.js';

// Commands import the parsers on demand, so that the other commands start quickly.
const program = new Command('node backend/src/cli.js').description('Administer Freistunde.');
registerSetupCommands(program);
registerAccountCommands(program);
registerImportCommands(program);
registerPreviewCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
