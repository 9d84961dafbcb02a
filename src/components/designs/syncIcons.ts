import type { SyncStatus } from '../../store/designs/designSelectors';
import type { IconName } from '../ui';

export const SYNC_ICONS: Record<SyncStatus, IconName> = {
  synced: 'cloud-done-outline',
  syncing: 'sync-outline',
  notUploaded: 'cloud-upload-outline',
  notDownloaded: 'cloud-download-outline',
  failed: 'alert-circle-outline',
};
