import { useServices } from '../contexts/ServicesContext';
import type { PermissionStatus } from '../services/permissionService';
import { requestPermission } from '../store/thunks/phoneStatusThunks';
import { useAppDispatch, useAppSelector } from './redux';

interface NotificationPermission {
  status: PermissionStatus;
  /** Shows the system's dialog while the OS still offers it, and the system settings afterwards. */
  changePermission(): Promise<unknown>;
}

export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const { phone } = useServices();
  const status = useAppSelector(state => state.app.permissions.notifications);
  return {
    status,
    changePermission: () =>
      status === 'undetermined'
        ? dispatch(requestPermission('notifications'))
        : phone.openSystemSettings(),
  };
}
