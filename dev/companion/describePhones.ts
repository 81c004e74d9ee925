import { formatSshTarget } from '@unlatch/protocol';
import type { Companion } from '../../companion/src/core/companion';
import { listSshHostsWithPassword } from '../../companion/src/core/credentials';
import type { DevCompanionState } from './devCompanionTypes';

export function describePhones({
  repository,
  lan,
}: Companion): DevCompanionState['phones'] {
  return repository.listPairings().map(pairing => {
    const { phoneId, phoneName, mode, isPasswordStale } = pairing;
    const hostsWithPassword = listSshHostsWithPassword(pairing);
    return {
      phoneId,
      phoneName,
      mode,
      isConnected: lan.listPhoneConnections(phoneId).length > 0,
      isPasswordStale,
      sshHosts: pairing.sshHosts.map(sshHost => ({
        host: formatSshTarget(sshHost),
        hasPassword: hostsWithPassword.includes(sshHost),
      })),
    };
  });
}
