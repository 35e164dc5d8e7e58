import { text } from 'node:stream/consumers';
import { importAccounts } from '../services/account-import.service.js';
import { disableUser, getUserId, setPassword } from '../services/account.service.js';
import { runWithDatabase } from './run-with-database.js';

async function readNewPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const { default: promptPassword } = await import('@inquirer/password');
  const password = await promptPassword({ message: 'New password:' });
  if (password !== (await promptPassword({ message: 'Repeat the password:' }))) {
    throw new Error('The two passwords differ. Nothing was changed.');
  }
  return password;
}

async function runImportUsers(filePath, options) {
  const { readAccounts } = await import('../importer/read-accounts.js');
  const credentials = await readAccounts(filePath);
  const result = await runWithDatabase((database) =>
    importAccounts(database, credentials, options),
  );
  console.log(
    `Accounts created: ${result.createdCount}, with a new password: ${result.updatedCount}, ` +
      `with the same password: ${result.unchangedCount}, enabled again: ${result.restoredCount}, ` +
      `disabled: ${result.missingCount}.`,
  );
  for (const username of result.disabledUsernames) {
    console.log(`Warning: "${username}" stays disabled until set-password is run for it.`);
  }
}

async function runSetPassword(username) {
  await runWithDatabase(async (database) => {
    const userId = await getUserId(database, username);
    await setPassword(database, userId, await readNewPassword());
  });
  console.log(`Set the password of "${username}" and ended its sessions.`);
}

async function runDisableUser(username) {
  await runWithDatabase(async (database) => {
    await disableUser(database, await getUserId(database, username));
  });
  console.log(`Disabled "${username}" and ended its sessions.`);
}

export function registerAccountCommands(program) {
  program
    .command('import-users')
    .description('Create or update accounts. A changed password ends the sessions of its account.')
    .argument('<file>', 'a CSV or xlsx file with the columns "username" and "password"')
    .option('--disable-missing', 'disable the accounts that the file does not list')
    .action(runImportUsers);

  program
    .command('set-password')
    .description('Prompt for a new password, enable the account and end its sessions.')
    .argument('<username>')
    .addHelpText('after', '\nWithout a terminal, the password is the first line of standard input.')
    .action(runSetPassword);

  program
    .command('disable-user')
    .description('Disable an account and end its sessions.')
    .argument('<username>')
    .action(runDisableUser);
}
