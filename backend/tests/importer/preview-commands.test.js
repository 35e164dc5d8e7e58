import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerPreviewCommands } from '../../src/commands/preview.commands.js';
import { getFixturePath, TODAY } from './helpers.js';

async function runCommand(...args) {
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => logSpy.mockRestore());
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  registerPreviewCommands(program);
  await program.parseAsync(args, { from: 'user' });
  return logSpy.mock.calls.join('\n');
}

test('preview-plan prints a table and the warnings', async () => {
  const output = await runCommand(
    'preview-plan',
    '--classes',
    '5a, 8b',
    getFixturePath('untis-monitor.htm'),
  );
  expect(output).toContain('2027-01-12: 2 entries');
  expect(output).toMatch(/1-2 +│ 8b +│ substitute +│ De → Ma +│ ROT → MEY, MÜL/);
  expect(output).toContain('Warning: the class "5b" is not in the school\'s list');
});

test('preview-plan --json prints the plan', async () => {
  const output = await runCommand(
    'preview-plan',
    '--json',
    '--today',
    TODAY,
    getFixturePath('untis-info.htm'),
  );
  expect(JSON.parse(output).publishedDates).toEqual(['2027-01-11', '2027-01-12']);
});

test('preview-menu prints dishes and closed days', async () => {
  const output = await runCommand('preview-menu', getFixturePath('openmensa.xml'));
  expect(output).toMatch(/Käsespätzle +│ vegetarian +│ 3\.80 €/);
  expect(output).toContain('2027-01-12: closed');
});

test('--today refuses a date that does not exist', async () => {
  await expect(runCommand('preview-plan', '--today', '2027-02-30', 'plan.htm')).rejects.toThrow(
    'YYYY-MM-DD',
  );
});
