import type { Persistence } from 'firebase/auth';
import type { AppServices } from '../appServices';
import { createSessionStorage } from './keychain/sessionStorage';

export async function loadAuthPersistence(
  services: Pick<AppServices, 'keychain' | 'storage'>,
): Promise<Persistence> {
  const { getReactNativePersistence } = await import('firebase/auth');
  return getReactNativePersistence(createSessionStorage(services));
}
