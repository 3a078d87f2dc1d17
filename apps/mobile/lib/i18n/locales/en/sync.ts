export default {
  offline: 'Offline. You can keep working.',
  offlineWithChanges_one: 'Offline. {{count}} change will sync later.',
  offlineWithChanges_other: 'Offline. {{count}} changes will sync later.',
  failed: 'Can’t sync right now.',
  failedWithChanges_one: 'Can’t sync right now. {{count}} change is waiting.',
  failedWithChanges_other: 'Can’t sync right now. {{count}} changes are waiting.',
  retrying: 'Syncing…',
  expired: 'Sign in again to sync. Nothing is lost.',
  signIn: 'Sign in',
  firstSync: 'Loading your people…',
  outboxFull: 'This phone holds as many unsynced changes as it can (1.5 MB). Go online, then try again.',
} as const;
