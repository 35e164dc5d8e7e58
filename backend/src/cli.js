import { Command } from 'commander';
import { registerPreviewCommands } from './commands/preview.commands.js';

const program = new Command('node backend/src/cli.js').description('Administer Freistunde.');
registerPreviewCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
