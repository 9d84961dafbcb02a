import { useMemo, useRef, useState } from 'react';
import { updateSvgOperations } from '../../engine/design/svgObject';
import type { OperationsByColor } from '../../engine/svg/types';
import { toFailure, type Failure } from '../../errors/AppError';
import type { FileImport } from '../../hooks/useFileImport';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { getArtworkResolver } from '../../services/artworkResolver';
import type { SvgImport } from '../../services/svgImport';
import {
  calculateFittingScale,
  calculateImportBounds,
  placeImportedObjects,
  proposeImportScale,
} from '../../store/svgImport/importLayout';
import { selectImportSpace } from '../../store/svgImport/importThunks';

/** The size and operations that the user is choosing for `svgImport`. */
export function useSvgReview(
  svgImport: SvgImport,
  confirmImport: FileImport['confirmImport'],
) {
  const services = useServices();
  const space = useAppSelector(selectImportSpace);
  const [objects, setObjects] = useState(svgImport.objects);
  const [typedScale, setTypedScale] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isUpdating, setIsUpdating] = useState(false);
  const latestChangesRef = useRef<OperationsByColor | null>(null);

  const ownBounds = calculateImportBounds(objects);
  const maxScale = calculateFittingScale(ownBounds, space.bed);
  const scale = Math.min(
    maxScale,
    typedScale ?? proposeImportScale({ ...svgImport, objects }, space),
  );
  const placedObjects = useMemo(
    () => placeImportedObjects(objects, scale, space),
    [objects, scale, space],
  );
  const svgObject = objects.find(object => object.kind === 'svg');

  async function changeOperations(changes: OperationsByColor): Promise<void> {
    if (svgObject?.kind !== 'svg') {
      return;
    }
    latestChangesRef.current = changes;
    setIsUpdating(true);
    setFailure(null);
    const { loadSvg } = getArtworkResolver(services);
    const updated = await updateSvgOperations(
      loadSvg,
      svgObject,
      changes,
    ).catch(error => {
      setFailure(toFailure(error));
      return svgObject;
    });
    if (latestChangesRef.current === changes) {
      setObjects(
        objects.map(object => (object === svgObject ? updated : object)),
      );
      setIsUpdating(false);
    }
  }

  function addToDesign(): void {
    try {
      confirmImport(placedObjects);
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  return {
    placedObjects,
    svgObject,
    ownBounds,
    scale,
    maxScale,
    failure,
    isUpdating,
    setScale: setTypedScale,
    changeOperations,
    addToDesign,
  };
}
