import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../../../dev/cloud/ports';
import { registerCleanup } from '../../../../tests/support/cleanup';
import { buildSignInMail } from '../signInMail';
import { createSmtpMailSender } from '../smtpMailSender';

const MAIL = buildSignInMail('owner@example.com', '012345', 'en');

/** The server offers no TLS. */
async function startSmtpServer(handlers) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  const port = await listenOnLoopback(server.server);
  registerCleanup(() => new Promise(resolve => server.close(resolve)));
  return { host: '127.0.0.1', port, from: 'sign-in@example.com' };
}

function startRejectingServer(responseCode, message) {
  return startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(message), { responseCode })),
  });
}

test('delivers the mail from the configured address', async () => {
  let source;
  const options = await startSmtpServer({
    async onData(stream, _session, callback) {
      source = await text(stream);
      callback();
    },
  });

  expect(await createSmtpMailSender(options).sendMail(MAIL)).toBe('sent');

  expect(source).toContain('From: Unlatch <sign-in@example.com>');
  expect(source).toContain('To: owner@example.com');
});

test.each([
  [550, '5.1.1 User unknown'],
  [553, '5.1.3 Bad recipient address syntax'],
  [556, '5.1.10 Domain has a null MX'],
])('reports a rejected recipient for %i %s', async (responseCode, message) => {
  const options = await startRejectingServer(responseCode, message);
  const sender = createSmtpMailSender(options);

  expect(await sender.sendMail(MAIL)).toBe('recipientRejected');
});

test.each([
  [451, '4.3.0 Temporary failure'],
  [550, '5.7.1 Relaying denied'],
  [550, 'Relay not permitted'],
  [553, '5.1.8 Sender address rejected'],
])('rejects with the reply %i %s', async (responseCode, message) => {
  const options = await startRejectingServer(responseCode, message);
  const sender = createSmtpMailSender(options);

  await expect(sender.sendMail(MAIL)).rejects.toThrow(message);
});

test('does not send credentials without TLS', async () => {
  const onAuth = jest.fn();
  const sender = createSmtpMailSender({
    ...(await startSmtpServer({ onAuth })),
    auth: { user: 'testuser', pass: 'password' },
  });

  await expect(sender.sendMail(MAIL)).rejects.toThrow('STARTTLS');
  expect(onAuth).not.toHaveBeenCalled();
});
