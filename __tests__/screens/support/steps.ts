import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listHostViews, listUndrawableSvgProps } from './nativeSvg';

const WAIT_OPTIONS = { timeout: 60000, interval: 20 };
const LAYOUT = { x: 0, y: 0, width: 360, height: 400 };
const measuredViews = new WeakSet();

/** Jest performs no layout, and a canvas draws nothing until it knows its size. */
function layOutNewViews() {
  for (const view of listHostViews(/View$/)) {
    if (view.props.onLayout && !measuredViews.has(view)) {
      measuredViews.add(view);
      view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
    }
  }
}

/** Resolves the result of `query` once it does not throw, and checks what is drawn by then. */
export async function waitForView(query) {
  const result = await waitFor(() => {
    layOutNewViews();
    return query();
  }, WAIT_OPTIONS);
  expect(listUndrawableSvgProps()).toEqual([]);
  return result;
}

/**
 * A sheet or a dialog comes last in the tree, above a view of the same name. `getBy` queries are
 * not used, because each failed attempt would format the whole tree.
 */
function findLastView(description, listViews) {
  return waitForView(() => {
    const view = listViews().at(-1);
    if (!view) {
      throw new Error(`No view has ${description}`);
    }
    return view;
  });
}

export function findText(text) {
  return findLastView(`text=${text}`, () => screen.queryAllByText(text));
}

export function findLabel(label) {
  return findLastView(`label=${label}`, () =>
    screen.queryAllByLabelText(label),
  );
}

export function findField(label) {
  return findLastView(`type=TextInput label=${label}`, () =>
    screen
      .queryAllByLabelText(label)
      .filter(({ type }) => type === 'TextInput'),
  );
}

export function findControl(name, role = 'button') {
  return findLastView(`role=${role} name=${name}`, () =>
    screen.queryAllByRole(role, { name, disabled: false }),
  );
}

export async function tap(name, role = 'button') {
  fireEvent.press(await findControl(name, role));
}

export async function fill(label, text) {
  fireEvent.changeText(await findField(label), text);
}

/** Makes every picker return a file with `bytes`. */
export async function stubPickedFile({ files, pickers }, name, bytes) {
  const path = `imports/${name}`;
  await files.writeBytes(path, bytes);
  Object.values(pickers).forEach(picker =>
    picker.mockResolvedValue({ path, name, byteCount: bytes.length }),
  );
}
