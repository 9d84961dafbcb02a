import { useTranslation } from 'react-i18next';
import type { SavedDesign } from '../../../schemas/savedDesign';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { describeFailure } from '../../localization/describeError';
import { selectSyncStatus } from '../../store/designs/designSelectors';
import { syncDesigns } from '../../store/designs/syncDesigns';
import {
  selectHasPro,
  selectIsSignedIn,
} from '../../store/slices/accountSlice';
import { Notice } from '../ui';
import { SYNC_ICONS } from './syncIcons';

/** One design's sync state, with the reason and Retry when it is behind. */
export function SyncStatusRow({ design }: { design: SavedDesign }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectSyncStatus(state, design));
  const sync = useAppSelector(state => state.sync);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasPro = useAppSelector(selectHasPro);
  const statusText = t(`designs.status.${status}`);
  const icon = SYNC_ICONS[status];

  if (status === 'synced' || status === 'syncing') {
    return <Notice icon={icon} message={statusText} />;
  }
  if (!isSignedIn || !hasPro) {
    const message = t(
      isSignedIn ? 'errors.proRequired' : 'designs.sync.signedOut',
    );
    return <Notice icon={icon} title={statusText} message={message} />;
  }
  const failure =
    status === 'failed' ? sync.failuresByDesignId[design.id] : sync.failure;
  return (
    <Notice
      icon={icon}
      tone={status === 'failed' ? 'warning' : 'neutral'}
      title={failure ? statusText : undefined}
      message={failure ? describeFailure(failure) : statusText}
      actions={[
        {
          label: t('common.retry'),
          isLoading: sync.isRunning,
          onPress: () => dispatch(syncDesigns()),
        },
      ]}
    />
  );
}
