import { createCachedAccountState } from '../../dev/browser/cachedAccount';
import { renderApp } from './support/renderApp';
import { findControl, findText, tap } from './support/steps';

it('leads from the safety notice to an empty Home', async () => {
  await renderApp({ isFreshInstall: true });

  await tap('I understand', 'checkbox');
  await tap('Continue');
  await tap(/T1-7W/, 'radio');
  await tap('Continue');

  expect(await findText('No saved designs yet')).toBeOnTheScreen();
});

it('offers a way out when the stored state is unreadable', async () => {
  await renderApp({ storedState: { materials: { customPresets: 'corrupt' } } });

  expect(await findControl(/again|Retry/)).toBeOnTheScreen();
});

it('shows a licence on the About screen', async () => {
  await renderApp();

  await tap('Account');
  await tap(/^About/);
  await tap(/^Great Vibes/);

  expect(await findText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it('shows the recovery screen after a render error', async () => {
  const { services } = await renderApp();
  await tap('Account');
  jest.mocked(console.error).mockImplementation(() => {});
  Object.defineProperty(services.device, 'appVersion', {
    get() {
      throw new Error('Injected render error');
    },
  });

  await tap(/^About/);

  expect(await findText('Something went wrong')).toBeOnTheScreen();
  // React has logged the error that it caught.
  jest.mocked(console.error).mockClear();
});

it('asks for a sign-in before the trial', async () => {
  await renderApp();

  await tap('Account');
  await tap('See what Pro adds');
  await tap('Start 7-day trial');

  expect(await findControl('Send me a code')).toBeOnTheScreen();
});

it('confirms a sign-out', async () => {
  await renderApp({ storedState: createCachedAccountState() });

  await tap('Account');
  await tap('Sign out');

  expect(await findControl('Cancel')).toBeOnTheScreen();
});

it('lists a duplicated material', async () => {
  await renderApp();

  await tap('Material: Wood');
  await tap('Manage materials');
  await tap('Duplicate Leatherette');
  await tap('Save material');

  expect(await findControl(/^Leatherette.+copy/i)).toBeOnTheScreen();
});
