import type { SshHost } from '../types/device';
import { useAppSelector } from './redux';

export function useSshHost(sshHostId: string | undefined): SshHost | undefined {
  return useAppSelector(state =>
    state.sshHosts.find(({ id }) => id === sshHostId),
  );
}
