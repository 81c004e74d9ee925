import { createDeploymentConfig } from '../deploymentConfig';

const EMPTY_VALUES = {
  firebase: { projectId: '', apiKey: '', functionsRegion: '' },
  productIds: { monthly: '', yearly: '' },
  links: { download: '', terms: '', privacy: '' },
};

function createConfig(section, values) {
  return createDeploymentConfig({
    ...EMPTY_VALUES,
    [section]: { ...EMPTY_VALUES[section], ...values },
  });
}

test('a value is readable while the others are missing', () => {
  const config = createConfig('links', { terms: 'https://example.com/terms' });

  expect(config.getLinkUrl('terms')).toBe('https://example.com/terms');
});

test('whitespace around a value is removed', () => {
  const config = createConfig('productIds', { monthly: ' a.b', yearly: 'c ' });

  expect(config.getProductIds()).toEqual({ monthly: 'a.b', yearly: 'c' });
});

test('the error for a missing value names it', () => {
  const config = createConfig('firebase', { projectId: 'demo-unlatch' });

  expect(config.getFirebaseConfig).toThrow(
    'deployment.json: firebase.apiKey is not set',
  );
});

test.each([
  ['', 'is not set'],
  ['example.com', 'is not an https URL'],
  ['http://example.com', 'is not an https URL'],
])('the link "%s" %s', (privacy, expectedMessage) => {
  const config = createConfig('links', { privacy });

  expect(() => config.getLinkUrl('privacy')).toThrow(
    `links.privacy ${expectedMessage}`,
  );
});
