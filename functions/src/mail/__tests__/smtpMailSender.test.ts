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

function startRejectingServer(responseCode) {
  return startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('rejected'), { responseCode })),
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

test('reports a mailbox that does not exist', async () => {
  const sender = createSmtpMailSender(await startRejectingServer(550));

  expect(await sender.sendMail(MAIL)).toBe('recipientRejected');
});

test('rejects on a temporary failure', async () => {
  const sender = createSmtpMailSender(await startRejectingServer(451));

  await expect(sender.sendMail(MAIL)).rejects.toThrow('451');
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
