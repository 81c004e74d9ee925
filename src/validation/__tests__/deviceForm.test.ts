import { createDeviceFormSchema } from '../deviceForm';
import { getIssueCode } from './getIssueCode';

const schema = createDeviceFormSchema(['Gaming PC']);
const validInput = {
  name: 'Workstation',
  mode: 'wifi',
  directUnlock: false,
  isDefault: false,
  macAddress: '',
  broadcastAddr: '',
};

test.each([
  ['name', '  Office \n PC ', 'Office PC'],
  ['macAddress', '00-00-5e-00-53-ab', '00:00:5E:00:53:AB'],
  ['macAddress', ' ', undefined],
  ['broadcastAddr', ' 192,0,2,255 ', '192.0.2.255'],
  ['broadcastAddr', '', undefined],
])('%s %j becomes %j', (fieldName, text, expected) => {
  expect(schema.parse({ ...validInput, [fieldName]: text })[fieldName]).toBe(
    expected,
  );
});

test.each([
  ['name', ' \u202e', 'required'],
  ['name', 'x'.repeat(41), 'nameTooLong'],
  ['name', 'gaming  pc', 'nameInUse'],
  ['macAddress', '12:34', 'macAddressInvalid'],
  ['broadcastAddr', '192.0.2.256', 'broadcastAddressInvalid'],
])('%s %j is refused as %s', (fieldName, text, expectedCode) => {
  expect(getIssueCode(schema, { ...validInput, [fieldName]: text })).toBe(
    expectedCode,
  );
});
