import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { dismissStorageFailure } from '../../store/slices/settingsSlice';
import { Dialog } from '../ui';

export function StorageFailureDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasStorageFailure = useAppSelector(
    state => state.settings.hasStorageFailure,
  );
  return (
    <Dialog
      isOpen={hasStorageFailure}
      icon="alert-circle-outline"
      title={t('home.storageFailure.title')}
      message={t('home.storageFailure.message')}
      closeLabel={t('common.ok')}
      onClose={() => dispatch(dismissStorageFailure())}
    />
  );
}
