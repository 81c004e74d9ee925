import { check, requestNotifications } from 'react-native-permissions';
import { nativePermissionService as permissions } from '../nativePermissionService';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  check: jest.fn(),
  requestNotifications: jest.fn(),
}));

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the camera status %s is %s', async (libraryStatus, expectedStatus) => {
  check.mockResolvedValue(libraryStatus);
  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test('a refused notification request is blocked', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked' });
  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});
