import { Emitter } from '../../fakes/emitter';
import {
  CONTROL_SOCKET_PATH,
  type PanelCommand,
  type ServerEvent,
  type ServerState,
} from '../previewProtocol';

/** The page's end of the control socket. */
export class ServerConnection {
  /** Null until the server's first message. */
  state: ServerState | null = null;
  /** Why the last command failed. */
  commandError: string | null = null;
  readonly events = new Emitter<ServerEvent>();
  private readonly webSocket = new WebSocket(
    `ws://${location.host}${CONTROL_SOCKET_PATH}`,
  );

  constructor() {
    this.webSocket.onmessage = ({ data }) => {
      const event = JSON.parse(data) as ServerEvent;
      if (event.type === 'state') {
        this.state = event.state;
      } else if (event.type === 'commandError') {
        this.commandError = event.message;
      }
      this.events.emit(event);
    };
  }

  get isClosed(): boolean {
    return this.webSocket.readyState === WebSocket.CLOSED;
  }

  waitForState(): Promise<ServerState> {
    return new Promise(resolve => {
      const unsubscribe = this.events.subscribe(event => {
        if (event.type === 'state') {
          unsubscribe();
          resolve(event.state);
        }
      });
    });
  }

  sendCommand(command: PanelCommand): void {
    this.commandError = null;
    this.webSocket.send(JSON.stringify(command));
  }
}
