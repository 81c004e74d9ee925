import { createContext, useContext } from 'react';
import type { AppServices } from '../services/appServices';

/** The services that views use directly. They reach all others through thunks. */
export type ViewServices = Pick<
  AppServices,
  'clock' | 'phone' | 'timeouts' | 'getLinkUrl' | 'QrScanner'
>;

export const ServicesContext = createContext<ViewServices | null>(null);

export function useServices(): ViewServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
