import { startGoogleApiServer } from '../../../../tests/support/cloud/googleApiServer';
import { createFcmSender } from '../fcmSender';

const PUSH = { platform: 'fcm', token: 'device-token', reqId: 'request-id' };

async function startFcm(status, body) {
  const { api, requests } = await startGoogleApiServer(status, body);
  return { sender: createFcmSender(api, 'test-project'), requests };
}

function buildErrorBody(errorCode) {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  return { error: { details: [{ '@type': type, errorCode }] } };
}

test("posts to the project's endpoint with the access token", async () => {
  const { sender, requests } = await startFcm(200, {});

  await expect(sender.sendPush(PUSH)).resolves.toBe('sent');

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/projects/test-project/messages:send',
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

test('sends only reqId, at high priority, with a 60 s lifetime', async () => {
  const { sender, requests } = await startFcm(200, {});

  await sender.sendPush(PUSH);

  expect(JSON.parse(requests[0].body)).toEqual({
    message: {
      token: 'device-token',
      data: { reqId: 'request-id' },
      android: { priority: 'HIGH', ttl: '60s' },
    },
  });
});

test('reports an unregistered token as invalid', async () => {
  const { sender } = await startFcm(404, buildErrorBody('UNREGISTERED'));

  await expect(sender.sendPush(PUSH)).resolves.toBe('invalidToken');
});

test.each([
  [400, buildErrorBody('INVALID_ARGUMENT')],
  [403, buildErrorBody('SENDER_ID_MISMATCH')],
  [404, { error: { status: 'NOT_FOUND' } }],
  [503, buildErrorBody('UNAVAILABLE')],
])('rejects on status %i, so that the token is kept', async (status, body) => {
  const { sender } = await startFcm(status, body);

  await expect(sender.sendPush(PUSH)).rejects.toThrow(`status ${status}`);
});
