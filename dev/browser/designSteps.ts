import type { AppSession } from './openApp';

export function getDesignCard({ page }: AppSession, name: string) {
  return page.getByRole('button', { name: `Open ${name}.` }).last();
}

/** From the editor. */
export async function tapSave(app: AppSession): Promise<void> {
  await app.tap(/^Design: /);
  await app.tap(/^Save/);
}

/** From the editor, for a design that has not been saved before. */
export async function saveNewDesign(
  app: AppSession,
  name: string,
): Promise<void> {
  await tapSave(app);
  await app.fill('Name', name);
  await app.tap('Save');
  await app.waitForText(/^Saved( on device)?$/);
}

/** From Home or the list. */
export async function selectDesignOption(
  app: AppSession,
  name: string,
  option: 'Open' | 'Rename' | 'Duplicate' | 'Delete',
): Promise<void> {
  await app.tap(`Options for ${name}`);
  await app.page
    .getByRole('dialog', { name })
    .getByRole('button', { name: option })
    .tap();
}
