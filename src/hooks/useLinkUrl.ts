import { useServices } from '../contexts/ServicesContext';
import type { LinkName } from '../services/appServices';

/** Returns undefined if the deployment has not configured the link `name`. */
export function useLinkUrl(name: LinkName): string | undefined {
  const services = useServices();
  try {
    return services.getLinkUrl(name);
  } catch {
    return undefined;
  }
}
