import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import {
  createCoaster,
  createDraftState,
} from '../../dev/browser/sampleDesigns';
import { renderApp } from './support/renderApp';
import { findControl, findLabel, findText, tap } from './support/steps';

async function openCoasterPreview() {
  const storedState = createDraftState(await createCoaster());
  const context = await renderApp({ storedState });
  await tap(/Continue editing/);
  await tap('Preview');
  return context;
}

async function startBurn() {
  await tap('Send & Burn');
  await tap('The head is in the corner');
  await tap('Start burn');
  await findText('Burning');
}

it("joins the laser's Wi-Fi", async () => {
  await renderApp();

  await tap(/\. Laser setup$/);
  await tap('Join laser Wi-Fi');

  expect(await findText('Your laser is connected')).toBeOnTheScreen();
});

it('opens the position controls', async () => {
  await openCoasterPreview();

  await tap('Position');

  expect(await findLabel('Move the head right')).toBeOnTheScreen();
});

it('lightens the status bar on the dark monitor', async () => {
  await openCoasterPreview();

  await startBurn();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(
    'light-content',
  );
});

it('offers the squares of a grid once it has burnt', async () => {
  const { laser } = await renderApp();
  await tap(/^Test card \/ Grid/);
  await tap('Preview');
  await startBurn();

  laser.configure({ timeScale: 100 });
  await tap('Pick the best square');

  expect(await findControl('80% at 2000 mm/min', 'radio')).toBeOnTheScreen();
});
