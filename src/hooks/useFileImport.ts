import { useCallback, useEffect, useRef, useState } from 'react';
import type { DesignObject } from '../../schemas/designObject';
import { toFailure, type Failure } from '../errors/AppError';
import { discardSvgImport, type SvgImport } from '../services/svgImport';
import { addObjects } from '../store/editor/draftThunks';
import { importFile } from '../store/svgImport/importThunks';
import { useAppDispatch } from './store';
import { useServices } from './useServices';

export type ImportStep =
  | { name: 'reading'; fileName: string; fraction: number }
  | { name: 'review'; fileName: string; svgImport: SvgImport }
  | { name: 'failed'; failure: Failure };

export interface FileImport {
  isOpen: boolean;
  /** Stays set while the sheet slides away. */
  step: ImportStep | null;
  pickFile(): Promise<void>;
  /** Adds the reviewed objects to the draft and closes the sheet. Throws when the draft refuses them. */
  confirmImport(objects: DesignObject[]): void;
  cancelImport(): void;
}

/** The editor's Import tool: picks an SVG or an image, and drives `SvgImportSheet`. */
export function useFileImport(): FileImport {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<ImportStep | null>(null);
  const isPickingRef = useRef(false);
  const controllerRef = useRef<AbortController | null>(null);
  const unconfirmedObjectsRef = useRef<DesignObject[] | null>(null);

  const abortImport = useCallback(() => {
    controllerRef.current?.abort();
    // A file that cannot be removed only takes up space; the user has nothing to do about it.
    discardSvgImport(services, unconfirmedObjectsRef.current ?? []).catch(
      () => {},
    );
    unconfirmedObjectsRef.current = null;
  }, [services]);
  useEffect(() => abortImport, [abortImport]);

  const pickFile = useCallback(async () => {
    if (isPickingRef.current) {
      return;
    }
    abortImport();
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    function showStep(nextStep: ImportStep): void {
      if (!signal.aborted) {
        setStep(nextStep);
        setIsOpen(true);
      }
    }

    try {
      isPickingRef.current = true;
      const file = await services.pickers
        .pickDocument(['svg', 'image'])
        .finally(() => (isPickingRef.current = false));
      if (!file) {
        return;
      }
      const onProgress = (fraction: number) =>
        showStep({ name: 'reading', fileName: file.name, fraction });
      onProgress(0);
      const svgImport = await dispatch(
        importFile(file, { signal, onProgress }),
      );
      if (signal.aborted) {
        await discardSvgImport(services, svgImport?.objects ?? []);
      } else if (svgImport) {
        unconfirmedObjectsRef.current = svgImport.objects;
        showStep({ name: 'review', fileName: file.name, svgImport });
      } else {
        setIsOpen(false);
      }
    } catch (error) {
      showStep({ name: 'failed', failure: toFailure(error) });
    }
  }, [abortImport, dispatch, services]);

  return {
    isOpen,
    step,
    pickFile,
    confirmImport(objects) {
      // Null after the first of two quick taps.
      if (unconfirmedObjectsRef.current) {
        dispatch(addObjects(objects));
        unconfirmedObjectsRef.current = null;
        setIsOpen(false);
      }
    },
    cancelImport() {
      abortImport();
      setIsOpen(false);
    },
  };
}
