import { useIsFocused } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useEdit } from '../../hooks/useEdit';
import { waitForEdits } from '../../store/editor/editQueue';
import { selectDraftMaterial } from '../../store/editor/sceneSelectors';
import { addText } from '../../store/editor/textThunks';
import {
  selectObjectById,
  selectObjects,
  selectSelectedIds,
  setEditFailure,
  setSelection,
} from '../../store/slices/editorSlice';
import { openPreview } from '../../store/slices/previewSlice';
import type { DrawSession } from './canvas/useDrawGesture';
import type { ToolName } from './Toolbar';

export type EditorSheetName =
  | 'material'
  | 'fit'
  | 'layers'
  | 'shape'
  | 'art'
  | 'photo';

const DEFAULT_WIDTHS_MM = { pen: 1, eraser: 5 };

/** The editor's modes and sheets, and the actions that switch between them. */
export function useEditorActions(onImport: () => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runEdit = useEdit();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const hasSelection = useAppSelector(
    state => selectSelectedIds(state).length > 0,
  );
  const hasMaterial = useAppSelector(
    state => selectDraftMaterial(state) !== null,
  );
  const [sheetName, setSheetName] = useState<EditorSheetName | null>(null);
  const [drawSession, setDrawSession] = useState<DrawSession | null>(null);

  function clearSelection() {
    Keyboard.dismiss();
    dispatch(setSelection([]));
  }

  /** Ends Draw mode, because a sheet can move the drawing away from its stored strokes. */
  function openSheet(name: EditorSheetName) {
    setDrawSession(null);
    setSheetName(name);
  }

  async function finishDrawing() {
    await dispatch(waitForEdits());
    setDrawSession(null);
    if (
      drawSession &&
      selectObjectById(store.getState(), drawSession.drawingId)
    ) {
      dispatch(setSelection([drawSession.drawingId]));
    }
  }

  function selectTool(toolName: ToolName) {
    if (toolName === 'draw' && drawSession) {
      finishDrawing();
      return;
    }
    clearSelection();
    setDrawSession(
      toolName === 'draw'
        ? { drawingId: nanoid(), tool: 'pen', widthsMm: DEFAULT_WIDTHS_MM }
        : null,
    );
    if (toolName === 'text') {
      runEdit(addText());
    } else if (toolName === 'import') {
      onImport();
    } else if (toolName !== 'draw') {
      setSheetName(toolName);
    }
  }

  async function showPreview() {
    await dispatch(waitForEdits());
    clearSelection();
    setDrawSession(null);
    if (selectObjects(store.getState()).length === 0) {
      dispatch(setEditFailure({ code: 'emptyDesign', details: {} }));
    } else if (!hasMaterial) {
      setSheetName('material');
    } else {
      dispatch(openPreview({ source: 'draft' }));
      navigation.navigate('Preview');
    }
  }

  useBackHandler(
    isFocused && sheetName === null && (hasSelection || drawSession !== null),
    drawSession ? finishDrawing : clearSelection,
  );

  useEffect(() => {
    if (isFocused && !hasMaterial) {
      setDrawSession(null);
      setSheetName('material');
    }
  }, [isFocused, hasMaterial]);

  // Clearing the selection also removes a text that was left blank, even before a restart.
  useEffect(() => {
    const deselect = () => {
      dispatch(setSelection([]));
    };
    deselect();
    return deselect;
  }, [dispatch]);

  return {
    hasSelection,
    sheetName,
    openSheet,
    closeSheet: () => setSheetName(null),
    drawSession,
    setDrawSession,
    finishDrawing,
    selectTool,
    clearSelection,
    showPreview,
  };
}

export type EditorActions = ReturnType<typeof useEditorActions>;
