import { runWindowsChecks } from '../windowsChecks';
import { getInstalledPath } from '../windowsPaths';

function formatServiceKey({ start = '0x2', account = 'LocalSystem' } = {}) {
  return `    Start    REG_DWORD    ${start}\r\n    ObjectName    REG_SZ    ${account}`;
}

/** The key is a part of the command line. A null output is a failing program. */
const HEALTHY_OUTPUTS = {
  'Services\\Unlatch': formatServiceKey(),
  'sc.exe': 'STATE              : 4  RUNNING',
  'Credential Providers': '(Default)    REG_SZ    Unlatch',
  InprocServer32: `(Default)    REG_SZ    ${getInstalledPath('unlatch-provider.dll')}`,
  'Get-NetFirewallRule': 'True',
};

function runChecks(changedOutputs = {}) {
  const outputs = Object.entries({ ...HEALTHY_OUTPUTS, ...changedOutputs });
  return runWindowsChecks(async (path, programArguments) => {
    const commandLine = [path, ...programArguments].join(' ');
    const [, output] = outputs.find(([part]) => commandLine.includes(part));
    if (output === null) {
      throw new Error(`${commandLine} exited with code 1`);
    }
    return output;
  });
}

it('passes the service, the registration and the firewall rule of a complete set-up', async () => {
  expect(await runChecks()).toMatchObject([
    { name: 'Windows service', status: 'passed' },
    { name: 'Sign-in tile', status: 'passed' },
    { name: 'Firewall', status: 'passed' },
  ]);
});

it.each([
  ['a missing service', { 'Services\\Unlatch': null }, 'Follow "Set up"'],
  [
    'a service under another account',
    { 'Services\\Unlatch': formatServiceKey({ account: '.\\testuser' }) },
    'obj= LocalSystem',
  ],
  [
    'a manually started service',
    { 'Services\\Unlatch': formatServiceKey({ start: '0x3' }) },
    'start= auto',
  ],
  ['a stopped service', { 'sc.exe': 'STATE : 1  STOPPED' }, 'Start-Service'],
  ['an unlisted provider', { 'Credential Providers': null }, 'reg.exe import'],
  ['an unregistered class', { InprocServer32: null }, 'reg.exe import'],
  [
    'a class that names another DLL',
    { InprocServer32: '(Default)    REG_SZ    D:\\unlatch-provider.dll' },
    'Move Unlatch',
  ],
  ['a missing rule', { 'Get-NetFirewallRule': null }, 'New-NetFirewallRule'],
  [
    'a disabled rule',
    { 'Get-NetFirewallRule': 'False' },
    'Enable-NetFirewallRule',
  ],
])(
  'gives the fix for %s',
  async (_description, changedOutputs, expectedFix) => {
    const checks = await runChecks(changedOutputs);

    expect(checks.filter(check => check.status !== 'passed')).toMatchObject([
      { status: 'failed', fix: expect.stringContaining(expectedFix) },
    ]);
  },
);
