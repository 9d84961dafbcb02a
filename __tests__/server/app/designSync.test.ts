import {
  deleteAccount,
  signOut,
} from '../../../src/store/account/sessionThunks';
import { refreshEntitlement } from '../../../src/store/account/entitlementThunks';
import { selectUnsyncedCount } from '../../../src/store/designs/designSelectors';
import {
  deleteSavedDesign,
  duplicateSavedDesign,
  renameSavedDesign,
  saveDraft,
} from '../../../src/store/designs/designThunks';
import {
  selectDraft,
  selectIsDraftUnsaved,
} from '../../../src/store/slices/editorSlice';
import { setUpBackend } from '../support/testBackend';
import { createDevice } from '../support/testDevice';

const RECOVERED_NAME = 'Coaster (recovered changes)';

const backend = setUpBackend();
let phone;

beforeEach(async () => {
  phone = await (await createDevice(backend)).signInWithTrial();
});

async function createTablet() {
  const tablet = await (await createDevice(backend)).signIn(phone.email);
  await tablet.sync();
  return tablet;
}

async function deleteDesign(device, name) {
  await device.dispatch(deleteSavedDesign(device.findDesign(name).id));
  await device.sync();
}

function failRequests(device, pattern, fault) {
  device.getFault = requestLine => (pattern.test(requestLine) ? fault : null);
}

describe('one device', () => {
  it('uploads an offline save after a restart', async () => {
    phone.setOffline(true);
    await phone.saveNewDesign('Coaster');
    expect(phone.getStatus('Coaster')).toBe('notUploaded');

    await phone.restart();
    phone.setOffline(false);
    await phone.sync();

    expect(phone.getStatus('Coaster')).toBe('synced');
    expect((await createTablet()).listNames()).toEqual(['Coaster']);
  });

  it('uploads a photo once however often its design is saved', async () => {
    await phone.saveNewDesign('Photo', { hasPhoto: true });
    phone.addShape('star');
    await phone.save();

    expect(
      phone.requests.filter(line => line.startsWith('PUT /media')),
    ).toHaveLength(1);
  });

  it('only reads the change feed when nothing has changed', async () => {
    await phone.saveNewDesign('Photo', { hasPhoto: true });
    phone.requests.length = 0;

    await phone.sync();

    expect(phone.requests).toEqual(['GET /design-changes']);
  });

  it('gives up an upload after 20 s', async () => {
    const timeouts = new Set();
    phone.getFault = (requestLine, request) => {
      if (requestLine.startsWith('PUT')) {
        timeouts.add(request.timeout);
      }
    };

    await phone.saveNewDesign('Photo', { hasPhoto: true });

    expect([...timeouts]).toEqual([20000]);
  });

  it.each(['timeout', 'serverError'])(
    'marks a design as failed after a %s, and syncs it on Retry',
    async fault => {
      failRequests(phone, /^PUT \/media/, fault);
      await phone.saveNewDesign('Photo', { hasPhoto: true });
      expect(phone.getStatus('Photo')).toBe('failed');

      phone.setOffline(false);
      await phone.sync();

      expect(phone.getStatus('Photo')).toBe('synced');
    },
  );

  it('syncs the other designs while one fails', async () => {
    failRequests(phone, /^PUT \/media/, 'timeout');
    await phone.saveNewDesign('Photo', { hasPhoto: true });

    await phone.saveNewDesign('Coaster');

    expect(phone.getStatus('Coaster')).toBe('synced');
  });

  async function saveWithLostReply(name) {
    phone.getFault = requestLine => {
      if (requestLine.startsWith('PUT /designs')) {
        phone.setOffline(true);
        return 'lostReply';
      }
    };
    await phone.saveNewDesign(name);
  }

  it('makes no copy when the reply to an upload was lost and the design was edited again', async () => {
    await saveWithLostReply('Coaster');
    phone.addShape('star');

    phone.setOffline(false);
    await phone.save();

    const tablet = await createTablet();
    expect(tablet.listNames()).toEqual(['Coaster']);
    expect(await tablet.listShapes('Coaster')).toEqual(['ring', 'star']);
  });

  it('deletes a design whose upload reply was lost', async () => {
    await saveWithLostReply('Coaster');

    phone.setOffline(false);
    await deleteDesign(phone, 'Coaster');

    expect([phone.listNames(), (await createTablet()).listNames()]).toEqual([
      [],
      [],
    ]);
  });

  it('uploads a save that was made during the upload of the previous one', async () => {
    phone.getFault = async requestLine => {
      if (requestLine.startsWith('PUT /designs')) {
        phone.setOffline(false);
        phone.addShape('star');
        await phone.dispatch(saveDraft());
      }
    };

    await phone.saveNewDesign('Coaster');
    await phone.sync();

    expect(await (await createTablet()).listShapes('Coaster')).toEqual([
      'ring',
      'star',
    ]);
  });

  it('keeps a design that was deleted offline deleted', async () => {
    await phone.saveNewDesign('Coaster');
    phone.setOffline(true);
    await deleteDesign(phone, 'Coaster');

    await phone.restart();
    phone.setOffline(false);
    await phone.sync();

    expect([phone.listNames(), (await createTablet()).listNames()]).toEqual([
      [],
      [],
    ]);
    expect(phone.select(selectUnsyncedCount)).toBe(0);
  });
});

describe('two devices', () => {
  let tablet;
  beforeEach(async () => {
    await phone.saveNewDesign('Coaster');
    tablet = await createTablet();
  });

  async function addShapeAndSave(device, type) {
    await device.open('Coaster');
    device.addShape(type);
    await device.save();
  }

  async function syncBoth() {
    phone.setOffline(false);
    await phone.sync();
    await tablet.sync();
  }

  it("downloads a design's photo and thumbnail for use offline", async () => {
    await phone.saveNewDesign('Photo', { hasPhoto: true });
    await tablet.sync();
    tablet.setOffline(true);

    const { imageUri } = (await tablet.open('Photo')).objects[1].payload;

    expect(await tablet.services.files.readBytes(imageUri)).toEqual(
      await phone.services.files.readBytes(imageUri),
    );
    expect(tablet.findDesign('Photo').thumbnail.revision).toBe(1);
  });

  it('passes on a rename, a duplicate and a deletion', async () => {
    const { id } = phone.findDesign('Coaster');
    await phone.dispatch(renameSavedDesign(id, 'Mat'));
    await phone.dispatch(duplicateSavedDesign(id));
    await syncBoth();
    expect(tablet.listNames()).toEqual(['Mat', 'Mat (copy)']);

    await deleteDesign(tablet, 'Mat');
    await syncBoth();

    expect(phone.listNames()).toEqual(['Mat (copy)']);
  });

  it('keeps both copies when both edited the design', async () => {
    phone.setOffline(true);
    await addShapeAndSave(phone, 'star');
    await addShapeAndSave(tablet, 'heart');

    await syncBoth();

    for (const device of [phone, tablet]) {
      expect(await device.listShapes('Coaster')).toEqual(['ring', 'heart']);
      expect(await device.listShapes('Coaster (conflicting copy)')).toEqual([
        'ring',
        'star',
      ]);
    }
  });

  it('keeps both copies when the other edit lands between the feed and the upload', async () => {
    phone.getFault = async requestLine => {
      if (requestLine.startsWith('PUT /designs')) {
        phone.setOffline(false);
        await addShapeAndSave(tablet, 'heart');
      }
    };

    await addShapeAndSave(phone, 'star');

    expect(phone.listNames()).toEqual([
      'Coaster',
      'Coaster (conflicting copy)',
    ]);
  });

  it("does not save an open draft over the other device's later edit", async () => {
    await phone.open('Coaster');
    await addShapeAndSave(tablet, 'heart');
    await phone.sync();

    phone.addShape('star');
    await phone.save('Mine');

    expect(await phone.listShapes('Coaster')).toEqual(['ring', 'heart']);
    expect(await phone.listShapes('Mine')).toEqual(['ring', 'star']);
  });

  it('keeps an offline edit of a design that the other device deleted', async () => {
    phone.setOffline(true);
    await addShapeAndSave(phone, 'star');
    await deleteDesign(tablet, 'Coaster');

    await syncBoth();

    expect(await tablet.listShapes(RECOVERED_NAME)).toEqual(['ring', 'star']);
  });

  describe('a design that was deleted offline and edited on the other device', () => {
    beforeEach(async () => {
      phone.setOffline(true);
      await deleteDesign(phone, 'Coaster');
      await addShapeAndSave(tablet, 'heart');
    });

    it('stays deleted on both devices', async () => {
      await syncBoth();

      expect([phone.listNames(), tablet.listNames()]).toEqual([
        [RECOVERED_NAME],
        [RECOVERED_NAME],
      ]);
    });

    it('keeps the edit as a new design', async () => {
      await syncBoth();

      expect(await tablet.listShapes(RECOVERED_NAME)).toEqual([
        'ring',
        'heart',
      ]);
    });

    it('keeps the edit on the backend until it can be downloaded', async () => {
      failRequests(phone, /^GET \/designs/, 'timeout');

      await phone.sync();
      await tablet.sync();

      expect([phone.listNames(), tablet.listNames()]).toEqual([
        [],
        ['Coaster'],
      ]);
    });
  });

  it('marks the open draft as unsaved when the other device deletes its design', async () => {
    await deleteDesign(tablet, 'Coaster');

    await phone.sync();

    expect(phone.select(selectIsDraftUnsaved)).toBe(true);
  });
});

describe('accounts', () => {
  it("shows the next user neither the previous user's designs nor their open draft", async () => {
    await phone.saveNewDesign('Private');

    await phone.dispatch(signOut());
    await phone.signInWithTrial();
    await phone.sync();

    expect([phone.listNames(), phone.select(selectDraft)]).toEqual([[], null]);
  });

  it('uploads unsynced work to its own account after another user has used the device', async () => {
    const { email } = phone;
    phone.setOffline(true);
    await phone.saveNewDesign('Private');
    await phone.dispatch(signOut());
    phone.setOffline(false);
    await phone.signInWithTrial();
    await phone.sync();
    expect((await createTablet()).listNames()).toEqual([]);

    await phone.signIn(email);
    await phone.sync();

    expect((await createTablet()).listNames()).toEqual(['Private']);
  });

  it('keeps the unsaved changes of the open draft across a sign-out', async () => {
    await phone.saveNewDesign('Coaster');
    phone.addShape('star');

    await phone.dispatch(signOut());
    await phone.signIn(phone.email);

    expect(await phone.listShapes('Coaster (unsaved changes)')).toEqual([
      'ring',
      'star',
    ]);
    expect(await phone.listShapes('Coaster')).toEqual(['ring']);
  });

  it('saves while the session is expired, and uploads after the next sign-in', async () => {
    await backend.runSql(`delete from sessions where user_id = '${phone.id}'`);
    await phone.saveNewDesign('Coaster');
    expect(phone.getStatus('Coaster')).toBe('notUploaded');

    await phone.signIn(phone.email);
    await phone.sync();

    expect(phone.getStatus('Coaster')).toBe('synced');
  });

  it('lists and deletes, but does not open, designs once Pro has ended', async () => {
    await phone.saveNewDesign('Coaster');
    await backend.endTrial(phone);
    await phone.dispatch(refreshEntitlement());
    const tablet = await createTablet();

    await expect(tablet.open('Coaster')).rejects.toMatchObject({
      code: 'proRequired',
    });
    await deleteDesign(tablet, 'Coaster');
    await phone.sync();

    expect(phone.listNames()).toEqual([]);
  });

  it("removes a deleted account's designs and photos from the device", async () => {
    await phone.saveNewDesign('Photo', { hasPhoto: true });

    await phone.dispatch(deleteAccount());

    const { files } = phone.services;
    expect([
      await files.listDirectory('designs'),
      await files.listDirectory('media'),
    ]).toEqual([[], []]);
    expect(phone.select(state => state.designs.librariesByUserId)).toEqual({});
  });
});
