import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { EditorCanvas } from '../../../src/components/editor/canvas/EditorCanvas';
import { useObjectLayers } from '../../../src/components/editor/canvas/useObjectLayers';
import { ServicesContext } from '../../../src/hooks/useServices';
import { i18n } from '../../../src/localization/i18n';
import { addObjects } from '../../../src/store/editor/draftThunks';
import { setSelection } from '../../../src/store/slices/editorSlice';
import {
  createEditorStore,
  createSquare,
} from '../../support/createEditorStore';

// Every render of a canvas object calls this hook once, so its calls count the renders.
jest.mock('../../../src/components/editor/canvas/useObjectLayers', () => ({
  useObjectLayers: jest.fn(
    jest.requireActual('../../../src/components/editor/canvas/useObjectLayers')
      .useObjectLayers,
  ),
}));

const CANVAS = { width: 400, height: 400 };
const CANVAS_CENTER = { x: 200, y: 200 };

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderCanvas(objects) {
  const editor = await createEditorStore();
  jest.useFakeTimers();
  editor.dispatch(addObjects(objects));
  editor.dispatch(setSelection([]));
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={editor.services}>
          <Provider store={editor.store}>
            <EditorCanvas drawSession={null} onFit={jest.fn()} />
          </Provider>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('editor-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS },
  });
  await flushUpdates();
  return editor;
}

afterEach(() => jest.useRealTimers());

it('re-renders only the dragged object in a design of 200', async () => {
  const draggedObject = createSquare(50, 50, 20);
  const otherObjects = Array.from({ length: 199 }, (_, index) =>
    createSquare(3 + 2 * (index % 40), 3 + 2 * Math.floor(index / 40), 1),
  );
  const editor = await renderCanvas([...otherObjects, draggedObject]);
  useObjectLayers.mockClear();

  act(() =>
    fireGestureHandler(
      getByGestureTestId('canvas-pan'),
      [0, 10, 20, 30, 40].map(offset => ({
        x: CANVAS_CENTER.x,
        y: CANVAS_CENTER.y - offset,
      })),
    ),
  );
  await flushUpdates();

  const renderedIds = new Set(
    useObjectLayers.mock.calls.map(([object]) => object.id),
  );
  expect([...renderedIds]).toEqual([draggedObject.id]);
  expect(editor.getDraft().objects[199].y_mm).toBeGreaterThan(
    draggedObject.y_mm,
  );
});

it('flags artwork that leaves the bed', async () => {
  await renderCanvas([createSquare(5, 50, 20)]);

  expect(screen.getByText('Design exceeds laser bed')).toBeTruthy();
});

it('does not flag a rotated circle whose box alone leaves the bed', async () => {
  const square = createSquare(50, 50, 98);

  await renderCanvas([
    {
      ...square,
      rotation_deg: 45,
      payload: { ...square.payload, type: 'ellipse' },
    },
  ]);

  expect(screen.queryByText('Design exceeds laser bed')).toBeNull();
});
