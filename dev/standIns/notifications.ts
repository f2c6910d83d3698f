import type { StandInLifecycle } from './lifecycle';
import { createPermission, type Permission } from './permission';
import type { LocalNotification, Notifications } from '../../src/services/notifications';

export interface StandInNotifications extends Notifications {
  permission: Permission;
  pending: LocalNotification[];
}

export function createNotifications(lifecycle: StandInLifecycle): StandInNotifications {
  const permission = createPermission(lifecycle);
  const notifications: StandInNotifications = {
    permission,
    pending: [],
    requestPermission: permission.request,
    async replaceAll(next) {
      notifications.pending = [...next];
    },
  };
  return notifications;
}
