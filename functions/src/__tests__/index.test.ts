import { CALLABLE_SCHEMAS } from '@unlatch/relay/contract';
import * as releaseFunctions from '..';

jest.mock('../../../deployment.json', () => ({
  firebase: {
    projectId: 'demo-unlatch',
    apiKey: 'demo-api-key',
    functionsRegion: 'europe-west1',
  },
}));

test('the release entry point exports every callable', () => {
  expect(Object.keys(releaseFunctions).sort()).toEqual(
    Object.keys(CALLABLE_SCHEMAS).sort(),
  );
});
