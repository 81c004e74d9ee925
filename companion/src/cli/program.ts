import { DEFAULT_LAN_PORT, requestKindSchema } from '@unlatch/protocol';
import { Command, InvalidArgumentError, Option } from 'commander';
import path from 'node:path';
import packageJson from '../../package.json';
import type { CliContext, CliDependencies } from './cliContext';
import type { TestOptions } from './commands/testCommand';

const MAX_PORT = 65_535;
const DEFAULT_LOG_LINE_COUNT = 50;
const MAX_LOG_LINE_COUNT = 1_000_000;

function createIntegerParser(min: number, max: number) {
  return (text: string): number => {
    const value = Number(text);
    if (!/^\d+$/.test(text.trim()) || value < min || value > max) {
      throw new InvalidArgumentError(`Use a number from ${min} to ${max}.`);
    }
    return value;
  };
}

function parseDirectory(text: string): string {
  // An unset shell variable must not select the working directory.
  if (text === '') {
    throw new InvalidArgumentError('Give the path of a directory.');
  }
  return path.resolve(text);
}

function parseKind(text: string): string {
  const kind = requestKindSchema.safeParse(text.trim().toLowerCase());
  if (!kind.success) {
    throw new InvalidArgumentError(
      `Use one of ${requestKindSchema.options.join(', ')}.`,
    );
  }
  return kind.data;
}

/** Declares the commands. Each action imports its module, so that a command loads only what it uses. */
export function createProgram(dependencies: CliDependencies): Command {
  const program = new Command('unlatch')
    .description('Unlock this computer with your phone.')
    .version(packageJson.version)
    .option(
      '--state-dir <directory>',
      'where pairings and the log are stored',
      parseDirectory,
      dependencies.platform.defaultStateDirectory,
    )
    .option('--user <name>', 'act for this account instead of your own')
    .configureHelp({ showGlobalOptions: true })
    .exitOverride();

  function getContext(): CliContext {
    const { stateDir, user } = program.opts<{
      stateDir: string;
      user?: string;
    }>();
    return {
      ...dependencies,
      stateDirectory: stateDir,
      typedUser: user,
    };
  }

  program
    .command('daemon')
    .description('run the Unlatch service in the foreground')
    .option(
      '--port <number>',
      'TCP port for phones; 0 picks a free one',
      createIntegerParser(0, MAX_PORT),
      DEFAULT_LAN_PORT,
    )
    .action(async (options: { port: number }) => {
      const { runDaemonCommand } = await import('./commands/daemonCommand');
      await runDaemonCommand(getContext(), options.port);
    });

  program
    .command('pair')
    .description('pair a phone')
    .option('--local', 'pair on the local network only, without Cloud')
    .addHelpText(
      'after',
      '\nWithout a terminal, reads two lines from standard input: the password, then "y".',
    )
    .action(async (options: { local?: boolean }) => {
      const { runPairCommand } = await import('./commands/pairCommand');
      await runPairCommand(getContext(), options.local ?? false);
    });

  program
    .command('unpair')
    .description('remove a phone and the passwords stored for it')
    .argument('[phone...]', 'its name or ID; optional if only one is paired')
    .option('--all', 'remove every phone of the account')
    .action(async (words: string[], options: { all?: boolean }) => {
      const nameOrId = words.length > 0 ? words.join(' ') : undefined;
      const { runUnpairCommand } = await import('./commands/unpairCommand');
      await runUnpairCommand(getContext(), nameOrId, options.all ?? false);
    });

  program
    .command('phones')
    .description('list the paired phones')
    .action(async () => {
      const { runPhonesCommand } = await import('./commands/phonesCommand');
      await runPhonesCommand(getContext());
    });

  program
    .command('set-password')
    .description('store your login password again after it has changed')
    .action(async () => {
      const commands = await import('./commands/passwordCommands');
      await commands.runSetPasswordCommand(getContext());
    });

  program
    .command('ssh')
    .description('manage the passwords of SSH hosts')
    .command('set-password')
    .description('store the password of an SSH host')
    .argument('<user@host>', 'the host as it is listed in the app')
    .action(async (host: string) => {
      const commands = await import('./commands/passwordCommands');
      await commands.runSetSshPasswordCommand(getContext(), host);
    });

  program
    .command('test')
    .description('send a request to your phone and check its answer')
    .option(
      '--kind <kind>',
      requestKindSchema.options.join(', '),
      parseKind,
      'login',
    )
    .addOption(
      new Option('--host <user@host>', 'the SSH host to test').implies({
        kind: 'ssh',
      }),
    )
    .action(async (options: TestOptions) => {
      const { runTestCommand } = await import('./commands/testCommand');
      await runTestCommand(getContext(), options);
    });

  program
    .command('doctor')
    .description('check the set-up and show how to fix each problem')
    .action(async () => {
      const { runDoctorCommand } = await import('./commands/doctorCommand');
      await runDoctorCommand(getContext());
    });

  program
    .command('logs')
    .description('show the latest requests and their outcomes')
    .option(
      '-n, --lines <count>',
      'how many lines to show',
      createIntegerParser(1, MAX_LOG_LINE_COUNT),
      DEFAULT_LOG_LINE_COUNT,
    )
    .action(async (options: { lines: number }) => {
      const { runLogsCommand } = await import('./commands/logsCommand');
      await runLogsCommand(getContext(), options.lines);
    });

  // Set last, so that the commands do not inherit it.
  return program.showHelpAfterError(
    'Write the command first, then its options. "unlatch --help" lists the commands.',
  );
}
