import { createSshHostFormSchema } from '../sshHostForm';
import { getIssueCode } from './getIssueCode';

const schema = createSshHostFormSchema(['Staging']);
const validInput = {
  label: 'Production',
  hostname: 'example.com',
  user: 'deploy',
};

test.each([
  ['hostname', ' Example.COM ', 'example.com'],
  ['hostname', 'build_server', 'build_server'],
  ['hostname', '192.0.2.1', '192.0.2.1'],
  ['hostname', '2001:DB8::22', '2001:db8::22'],
  ['user', ' Deploy ', 'Deploy'],
])('%s %j becomes %j', (fieldName, text, expected) => {
  expect(schema.parse({ ...validInput, [fieldName]: text })[fieldName]).toBe(
    expected,
  );
});

test.each([
  ['label', 'STAGING', 'nameInUse'],
  ['hostname', '', 'required'],
  ['hostname', 'deploy@example.com', 'hostnameContainsUser'],
  ['hostname', 'example.com:2222', 'hostnameContainsPort'],
  ['hostname', '192.0.2.999', 'hostnameInvalid'],
  ['hostname', 'example com', 'hostnameInvalid'],
  ['user', 'two words', 'userInvalid'],
])('%s %j is refused as %s', (fieldName, text, expectedCode) => {
  expect(getIssueCode(schema, { ...validInput, [fieldName]: text })).toBe(
    expectedCode,
  );
});
