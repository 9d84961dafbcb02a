import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createCachedAccountState } from '../../dev/browser/cachedAccount';
import {
  createCoaster,
  createDraftState,
} from '../../dev/browser/sampleDesigns';
import { useEditorActions } from '../../src/components/editor/useEditorActions';
import { createGray, createRgbaImage, encodeImage } from '../support/images';
import { listHostViews } from './support/nativeSvg';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from './support/renderApp';
import {
  fill,
  findControl,
  findField,
  findLabel,
  findText,
  stubPickedFile,
  tap,
  waitForView,
} from './support/steps';

// Every render of the editor calls this hook once, so its calls count the renders.
jest.mock('../../src/components/editor/useEditorActions', () => ({
  useEditorActions: jest.fn(
    jest.requireActual('../../src/components/editor/useEditorActions')
      .useEditorActions,
  ),
}));

const SQUARE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="20mm" height="20mm" viewBox="0 0 20 20"><path d="M2 2H18V18H2Z"/></svg>';

async function openNewDesign(options = {}) {
  const context = await renderApp(options);
  await tap('New design');
  await findLabel('Canvas, empty');
  return context;
}

async function openNewPhotoDesign() {
  const { services } = await openNewDesign({
    storedState: createCachedAccountState(),
  });
  const disc = createRgbaImage(96, 96, (x, y) =>
    createGray(Math.hypot(x - 48, y - 48) < 26 ? 30 : 220),
  );
  await stubPickedFile(services, 'photo.png', await encodeImage(disc));
  await tap('Photo');
  await tap(/Choose from gallery/);
}

it.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])('selects an object from the layers on a %s', async (_name, windowSize) => {
  const storedState = createDraftState(await createCoaster());
  await renderApp({ storedState, windowSize });

  await tap(/Continue editing/);
  await tap('Layers');
  await tap(/^Select Sam/);

  expect(await findField('Text')).toHaveDisplayValue('Sam &\nLee');
});

it('moves a shape with a drag', async () => {
  await openNewDesign();
  await tap('Shape');
  await tap('Heart');
  const initialX = Number((await findField('X')).props.value);

  fireGestureHandler(getByGestureTestId('canvas-pan'), [
    { state: State.BEGAN, x: 180, y: 200 },
    { state: State.ACTIVE, x: 190, y: 200 },
    { state: State.ACTIVE, x: 240, y: 200 },
    { state: State.END, x: 240, y: 200 },
  ]);

  await waitForView(() =>
    expect(Number(screen.getByLabelText('X').props.value)).toBeGreaterThan(
      initialX,
    ),
  );
});

it('shows the result of Undo in a field that keeps the focus', async () => {
  await renderApp({ storedState: createDraftState(await createCoaster()) });
  await tap(/Continue editing/);
  await tap('Layers');
  await tap(/^Select Sam/);
  await fill('Text', 'Amy');

  await tap('Undo');

  await waitForView(() =>
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Sam &\nLee'),
  );
});

it('adds a piece of art', async () => {
  await openNewDesign();

  await tap('Art');
  await tap('Mascot');

  expect(await findLabel(/^Canvas, 1 /)).toBeOnTheScreen();
});

it('opens Draw mode', async () => {
  await openNewDesign();

  await tap('Draw');

  expect(await findControl('Eraser', 'radio')).toBeOnTheScreen();
});

it('asks for the size of the item', async () => {
  await openNewDesign();

  await tap(/^Fit to material/);

  expect(await findField('Margin')).toHaveDisplayValue('2');
});

it('imports an SVG', async () => {
  const { services } = await openNewDesign();
  await stubPickedFile(services, 'square.svg', Buffer.from(SQUARE_SVG));

  await tap('Import');
  await tap('Add to design');

  expect(await findLabel(/^Canvas, 1 /)).toBeOnTheScreen();
});

it('does not re-render the editor for the progress of an import', async () => {
  const { services } = await openNewDesign();
  await stubPickedFile(services, 'square.svg', Buffer.from(SQUARE_SVG));
  useEditorActions.mockClear();

  await tap('Import');
  await findControl('Add to design');

  // The tap itself may render it once.
  expect(useEditorActions.mock.calls.length).toBeLessThanOrEqual(1);
});

it('draws a photo as a native image', async () => {
  await openNewPhotoDesign();

  await waitForView(() =>
    expect(listHostViews(/^RNSVGImage$/)).not.toHaveLength(0),
  );
});

it('opens the crop frame of a photo', async () => {
  await openNewPhotoDesign();

  await tap('Crop');

  expect(await findLabel('Crop area')).toBeOnTheScreen();
});

it('opens the touch-up canvas of a cut-out', async () => {
  await openNewPhotoDesign();

  await tap('Remove background', 'switch');
  await tap('Touch up the cut-out');

  expect(await findLabel('Photo to touch up')).toBeOnTheScreen();
});

it('opens AI art', async () => {
  await openNewDesign({ storedState: createCachedAccountState() });

  await tap('Photo');
  await tap(/AI art/);

  expect(await findText('Create art')).toBeOnTheScreen();
});

it('lays out a batch of names', async () => {
  await openNewDesign();
  await tap('Text');
  await fill('Text', 'Name');

  await tap(/^Name batch/);
  await fill('Names, one a line', 'Amy\nJo');
  await tap('Show the pieces');

  expect(await findControl('Jo: To burn')).toBeOnTheScreen();
});

it('lists a saved design', async () => {
  await renderApp({
    storedState: {
      ...createCachedAccountState(),
      ...createDraftState(await createCoaster()),
    },
  });
  await tap(/Continue editing/);

  await tap(/^Design: /);
  await tap(/^Save/);
  await findField('Name');
  await tap('Save');
  await tap('Back');
  await tap('See all');

  expect(await findControl('Options for Sam & Lee')).toBeOnTheScreen();
});
