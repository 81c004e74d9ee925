import fc from 'fast-check';
import { parseLocalAccount } from '../accountApi';

const FUZZ_OPTIONS = { seed: 1, numRuns: 1000 };

const fields = fc
  .string({ unit: 'binary' })
  .filter(text => !text.includes('\t'));

test('any line without a tab is a name without an online identity', () => {
  fc.assert(
    fc.property(fields, name => {
      expect(parseLocalAccount(name)).toEqual({ name });
    }),
    FUZZ_OPTIONS,
  );
});

test('any name and online identity are parsed unchanged', () => {
  fc.assert(
    fc.property(fields, fields, (name, onlineIdentity) => {
      expect(parseLocalAccount(`${name}\t${onlineIdentity}`)).toEqual({
        name,
        onlineIdentity,
      });
    }),
    FUZZ_OPTIONS,
  );
});
