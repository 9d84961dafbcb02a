import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../errors/AppError';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { storeImageFile } from '../../services/imageImport';
import type { Pickers } from '../../services/mediaServices';
import { addImage } from '../../store/photo/addImage';
import { useAbortableTask } from './useAbortableTask';

type PhotoSource = 'camera' | 'gallery' | 'files';

const PICKED_PROGRESS = 0.5;

function pickFrom(pickers: Pickers, source: PhotoSource) {
  switch (source) {
    case 'camera':
      return pickers.takePhoto();
    case 'gallery':
      return pickers.pickGalleryPhoto();
    case 'files':
      return pickers.pickDocument(['image']);
  }
}

export function usePhotoImport(onAdded: () => void) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { progress, failure, runTask, cancelTask } = useAbortableTask();
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);

  // Leaving the app may be a visit to Settings. A permission still refused shows on the next tap.
  useEffect(() => {
    if (deniedSources.length > 0) {
      return services.device.subscribeToForeground(
        isInForeground => !isInForeground && setDeniedSources([]),
      );
    }
  }, [services, deniedSources]);

  function recordDenial(source: PhotoSource, error: unknown): null {
    if (
      !hasErrorCode(error, 'cameraDenied') &&
      !hasErrorCode(error, 'photosDenied')
    ) {
      throw error;
    }
    setDeniedSources(sources => [...sources, source]);
    return null;
  }

  function importPhoto(source: PhotoSource) {
    runTask(async ({ signal, onProgress }) => {
      const file = await pickFrom(services.pickers, source).catch(error =>
        recordDenial(source, error),
      );
      if (!file) {
        return;
      }
      onProgress(PICKED_PROGRESS);
      const image = await storeImageFile(services, file);
      if (signal.aborted) {
        await services.files.removePath(image.imageUri);
        return;
      }
      dispatch(addImage(image, { shouldFillItem: source !== 'files' }));
      onAdded();
    });
  }

  return {
    importPhoto,
    cancelImport: cancelTask,
    isPreparing: progress === PICKED_PROGRESS,
    deniedSources,
    failure,
  };
}
