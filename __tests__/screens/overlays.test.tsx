import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createDraftState, createTag } from '../../dev/browser/sampleDesigns';
import { setPlatform } from '../native/support/platform';
import { renderApp } from './support/renderApp';
import { findControl, tap, waitForView } from './support/steps';

/** Returns a function that presses Android's back button, whose newest listener is asked first. */
function stubBackButton() {
  const listeners = new Set();
  setPlatform('android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => act(() => [...listeners].reverse().some(listener => listener()));
}

async function openReplacementDialog() {
  await renderApp({ storedState: createDraftState(createTag()) });
  await tap('New design');
  await findControl('Keep it');
}

afterEach(() => setPlatform('ios'));

it('hides the screen under a dialog from screen readers', async () => {
  await openReplacementDialog();

  expect(screen.queryByRole('button', { name: 'Account' })).toBeNull();
});

it("closes a dialog with Android's back button", async () => {
  const pressBack = stubBackButton();
  await openReplacementDialog();

  pressBack();

  await waitForView(() => expect(screen.queryByText('Keep it')).toBeNull());
});

it("closes a sheet before its screen with Android's back button", async () => {
  const pressBack = stubBackButton();
  await renderApp();
  await tap('New design');
  await tap('Shape');
  await findControl('Heart');

  pressBack();

  expect(await findControl('Shape')).toBeOnTheScreen();
});
