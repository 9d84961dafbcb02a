import { createTextObject } from '../../../src/engine/design/textObject';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import {
  deleteAccount,
  signOut,
} from '../../../src/store/account/sessionThunks';
import { saveBatch } from '../../../src/store/batch/batchThunks';
import {
  addObjects,
  startNewDesign,
} from '../../../src/store/editor/draftThunks';
import { selectUser } from '../../../src/store/slices/accountSlice';
import { selectBatch } from '../../../src/store/slices/batchSlice';
import { selectBurnJob, setBurnJob } from '../../../src/store/slices/burnSlice';
import { selectDraft } from '../../../src/store/slices/editorSlice';
import { setUpBackend } from '../support/testBackend';
import { createDevice } from '../support/testDevice';

const backend = setUpBackend();
let phone;

async function startBatch(name) {
  phone.dispatch(startNewDesign());
  const text = await createTextObject(
    getArtworkResolver(phone.services),
    { text: 'Name' },
    { x: 50, y: 50 },
  );
  phone.dispatch(addObjects([text]));
  const source = { template: phone.select(selectDraft), objectId: text.id };
  await phone.dispatch(saveBatch(source, [name]));
}

function getBatchName() {
  return phone.select(selectBatch)?.entries[0].name;
}

function setJobState(state) {
  const subject = { design: phone.select(selectDraft), source: 'draft' };
  phone.dispatch(setBurnJob({ id: 'job', state, subject }));
}

beforeEach(async () => {
  phone = await (await createDevice(backend)).signInWithTrial();
  await startBatch('Amy');
  await phone.save('Private');
});

describe('the name batch of a saved design', () => {
  it('is hidden from the next user', async () => {
    await phone.dispatch(signOut());
    await phone.signIn();

    expect(getBatchName()).toBeUndefined();
  });

  it('is hidden also when its draft was replaced', async () => {
    phone.dispatch(startNewDesign());

    await phone.dispatch(signOut());

    expect(getBatchName()).toBeUndefined();
  });

  it('returns with its user, also after a restart', async () => {
    const batch = phone.select(selectBatch);
    await phone.dispatch(signOut());
    await phone.restart();

    await phone.signIn(phone.email);

    expect(phone.select(selectBatch)).toEqual(batch);
  });

  it('does not replace a batch that was started after the sign-out', async () => {
    await phone.dispatch(signOut());
    await startBatch('Tom');

    await phone.signIn(phone.email);

    expect(getBatchName()).toBe('Tom');
  });

  it('is removed with the account', async () => {
    await phone.dispatch(deleteAccount());

    expect(JSON.stringify(phone.store.getState())).not.toContain('Amy');
  });
});

it('keeps the name batch of a never saved draft after a sign-out', async () => {
  await startBatch('Tom');

  await phone.dispatch(signOut());

  expect(getBatchName()).toBe('Tom');
});

describe.each([
  ['signOut', signOut],
  ['deleteAccount', deleteAccount],
])('%s', (_name, endAccountUse) => {
  it('closes the result of the last burn', async () => {
    setJobState('done');

    await phone.dispatch(endAccountUse());

    expect(phone.select(selectBurnJob)).toBeNull();
  });

  it('is refused during a burn', async () => {
    setJobState('running');

    await expect(phone.dispatch(endAccountUse())).rejects.toMatchObject({
      code: 'accountChangeDuringBurn',
    });

    expect(phone.select(selectUser).id).toBe(phone.id);
  });
});
