import type { RequestKind } from '@unlatch/protocol';
import type { DevCompanion } from '../../companion/devCompanionTypes';
import type { PanelCommand } from '../previewProtocol';

const SAMPLE_COMMANDS: Partial<Record<RequestKind, string>> = {
  sudo: 'apt install postgresql',
  polkit: 'systemctl restart nginx',
};

export async function runPanelCommand(
  companion: DevCompanion,
  command: PanelCommand,
): Promise<void> {
  switch (command.type) {
    case 'startPairing':
      await companion.startPairing();
      return;
    case 'confirmPairing':
      return companion.confirmPairing();
    case 'rejectPairing':
      return companion.rejectPairing();
    case 'unpairPhones':
      return companion.unpairPhone();
    case 'raiseRequest':
      if (command.kind === 'lock' || command.kind === 'login') {
        companion.setLocked(true);
      }
      companion.raiseRequest({
        kind: command.kind,
        command: SAMPLE_COMMANDS[command.kind],
      });
      return;
    case 'setSshPassword':
      return companion.setSshPassword(command.host, 'ssh-test-password');
    case 'pressCancelHotkey':
      return companion.pressCancelHotkey();
    case 'typePassword':
      companion.pressCancelHotkey();
      return companion.setLocked(false);
    case 'powerOff':
      return companion.stop();
    case 'powerOn':
      return companion.restart();
  }
}
