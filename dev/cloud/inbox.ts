import { SIGN_IN_CODE_LENGTH } from '@unlatch/relay/contract';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { Push } from '../../functions/src/dependencies';
import type { Unsubscribe } from '../../src/types/subscription';
import { Emitter } from '../fakes/emitter';
import type { DevSettings } from '../functions/devSettings';
import { listenOnLoopback, LOOPBACK_HOST } from './ports';

/** The inbox refuses a push to such a token, as a platform does after the app is uninstalled. */
export const INVALID_PUSH_TOKEN_PREFIX = 'invalid-';

/** The inbox accepts one mail to such an address, and refuses later ones as a full mailbox does. */
export const SINGLE_MAIL_ADDRESS_PREFIX = 'single-mail-';

export interface ReceivedMail {
  to: string;
  subject: string;
  /** The MIME source. */
  text: string;
  code: string;
}

/** The response to `GET <inboxUrl>`. */
export interface InboxContents {
  mails: ReceivedMail[];
  pushes: Push[];
  /** Paths that a Google library requested from the metadata server, which GCE_METADATA_HOST maps to the inbox. */
  metadataRequests: string[];
}

/** Receives the functions' mail over SMTP and their pushes over HTTP, on loopback. */
export class Inbox implements InboxContents {
  readonly mails: ReceivedMail[] = [];
  readonly pushes: Push[] = [];
  readonly metadataRequests: string[] = [];
  private readonly mailEvents = new Emitter<ReceivedMail>();
  private readonly pushEvents = new Emitter<Push>();
  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, sendReply) =>
      sendReply(
        this.isMailboxFull(address) ? new Error('5.2.2 Mailbox full') : null,
      ),
    onData: async (stream, { envelope }, acceptMail) => {
      const source = await text(stream);
      envelope.rcptTo.forEach(({ address }) => this.addMail(address, source));
      acceptMail();
    },
  });

  async startServers(): Promise<DevSettings> {
    const httpPort = await listenOnLoopback(this.httpServer);
    const smtpPort = await listenOnLoopback(this.smtpServer.server);
    return { inboxUrl: `http://${LOOPBACK_HOST}:${httpPort}`, smtpPort };
  }

  stopServers(): void {
    this.httpServer.close().closeAllConnections();
    this.smtpServer.close();
  }

  onMail(listener: (mail: ReceivedMail) => void): Unsubscribe {
    return this.mailEvents.subscribe(listener);
  }

  onPush(listener: (push: Push) => void): Unsubscribe {
    return this.pushEvents.subscribe(listener);
  }

  private isMailboxFull(address: string): boolean {
    return (
      address.startsWith(SINGLE_MAIL_ADDRESS_PREFIX) &&
      this.mails.some(({ to }) => to === address)
    );
  }

  private addMail(to: string, source: string): void {
    const subject = /^Subject: (.*)$/m.exec(source)?.[1] ?? '';
    const code = subject.slice(-SIGN_IN_CODE_LENGTH);
    const mail = { to, subject, text: source, code };
    this.mails.push(mail);
    this.mailEvents.emit(mail);
  }

  /** Returns the HTTP status. */
  private addPush(push: Push): number {
    if (push.token.startsWith(INVALID_PUSH_TOKEN_PREFIX)) {
      return 410;
    }
    this.pushes.push(push);
    this.pushEvents.emit(push);
    return 204;
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { mails, pushes, metadataRequests } = this;
    if (request.url === '/') {
      response.end(JSON.stringify({ mails, pushes, metadataRequests }));
    } else if (request.url === '/pushes') {
      response.writeHead(this.addPush((await json(request)) as Push)).end();
    } else {
      if (request.url?.startsWith('/computeMetadata')) {
        metadataRequests.push(request.url);
      }
      response.writeHead(404).end();
    }
  }
}
