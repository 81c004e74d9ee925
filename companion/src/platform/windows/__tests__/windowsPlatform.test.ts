import { createWindowsPlatform } from '../windowsPlatform';

it('does not connect to the service on behalf of another state directory', async () => {
  await expect(
    createWindowsPlatform().connectToDaemon('D:\\other'),
  ).rejects.toMatchObject({
    code: 'invalidInput',
    message: expect.stringContaining('--state-dir'),
  });
});
