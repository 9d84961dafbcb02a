import type { Scene } from '../scene';

export const showSafetyNotice: Scene = async ({ openApp, capture }) => {
  const app = await openApp({ isFreshInstall: true });
  await capture('safety');
  await app.tap('I understand', 'checkbox');
  await capture('safety-accepted');
};

export const showHome: Scene = async ({ openApp, capture }) => {
  const app = await openApp();
  await capture('empty');
  await app.tap('Material: Wood');
  await capture('material-picker');
};

export const showUnreadableData: Scene = async ({ openApp, capture }) => {
  await openApp({ storedState: { materials: { customPresets: 'corrupt' } } });
  await capture('unreadable-data');
};
