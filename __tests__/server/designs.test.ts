import { MAX_DESIGN_COUNT } from '../../schemas/api/designs';
import {
  createDesign,
  createPng,
  PNG_HEADERS,
  putDesign,
} from './support/fixtures';
import { expectError, setUpBackend } from './support/testBackend';

const backend = setUpBackend();
let user, design;

beforeEach(async () => {
  user = await backend.signInWithTrial();
  design = createDesign();
});

describe('saving', () => {
  it('returns the saved design with its revision', async () => {
    await putDesign(user, design);

    expect((await user.get(`/designs/${design.id}`)).body).toEqual({
      ...design,
      revision: 1,
    });
  });

  it.each(["Zoë's 🐶", "'); drop table designs; --", 'a\u0000b', 'a\ud800b'])(
    'keeps the name %j as text',
    async name => {
      await putDesign(user, { ...design, name });

      expect((await user.get('/designs')).body.designs[0].name).toBe(name);
    },
  );

  it('accepts one of two edits of the same revision', async () => {
    await putDesign(user, design);

    const responses = await Promise.all(
      ['Phone', 'Tablet'].map(name =>
        putDesign(user, { ...design, name, revision: 1 }),
      ),
    );

    expect(
      responses.map(({ body }) => body.code ?? body.revision).sort(),
    ).toEqual([2, 'revisionConflict']);
  });

  it('does not overwrite a design without its revision', async () => {
    await putDesign(user, design);

    expectError(
      await putDesign(user, { ...design, name: 'Other' }),
      409,
      'revisionConflict',
    );
  });

  it('answers a repeated write with the same revision', async () => {
    await putDesign(user, design);

    expect((await putDesign(user, design)).body).toEqual({ revision: 1 });
  });

  it.each([
    { name: ' ' },
    { name: 'x'.repeat(61) },
    { formatVersion: 2 },
    { objects: [{}] },
    { revision: 2 ** 31 },
    { id: 'other' },
  ])('refuses a design with %j', async overrides => {
    expectError(
      await user.put(`/designs/${design.id}`, { ...design, ...overrides }),
      400,
      'invalidRequest',
    );
  });

  it('refuses a new design past the quota, and still accepts edits', async () => {
    await putDesign(user, design);
    await backend.runSql(
      `insert into designs (user_id, id, revision, change_index, summary, document)
       select '${user.id}', 'filler' || index, 1, -index, '{}', '{}' from generate_series(2, ${MAX_DESIGN_COUNT}) as index`,
    );

    expectError(
      await putDesign(user, createDesign()),
      409,
      'designQuotaExceeded',
    );
    expect(
      (await putDesign(user, { ...design, name: 'Edited', revision: 1 }))
        .status,
    ).toBe(200);
  });
});

describe('deleting', () => {
  beforeEach(() => putDesign(user, design));

  it('removes the design from the list', async () => {
    await user.delete(`/designs/${design.id}`);

    expect((await user.get('/designs')).body.designs).toEqual([]);
    expectError(await user.get(`/designs/${design.id}`), 404, 'notFound');
  });

  it('can be repeated', async () => {
    await user.delete(`/designs/${design.id}?revision=1`);

    expect((await user.delete(`/designs/${design.id}?revision=1`)).status).toBe(
      204,
    );
  });

  it.each([0, 1])('is not undone by a write of revision %i', async revision => {
    await user.delete(`/designs/${design.id}`);

    expectError(
      await putDesign(user, { ...design, revision }),
      409,
      'revisionConflict',
    );
  });

  it('keeps a design that changed after the given revision', async () => {
    await putDesign(user, { ...design, name: 'Edited', revision: 1 });

    expectError(
      await user.delete(`/designs/${design.id}?revision=1`),
      409,
      'revisionConflict',
    );
  });
});

describe('paging', () => {
  async function saveDesigns(names) {
    for (const name of names) {
      await putDesign(user, createDesign({ name }));
    }
  }

  it('lists the last changed first, without a repeat when a design is added between pages', async () => {
    await saveDesigns(['A', 'B', 'C', 'D']);

    const firstPage = (await user.get('/designs?limit=2')).body;
    await saveDesigns(['E']);
    const secondPage = (
      await user.get(`/designs?limit=2&cursor=${firstPage.nextCursor}`)
    ).body;

    expect(
      [...firstPage.designs, ...secondPage.designs].map(({ name }) => name),
    ).toEqual(['D', 'C', 'B', 'A']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('pages the change feed from the first change', async () => {
    await saveDesigns(['A', 'B', 'C']);

    const firstPage = (await user.get('/design-changes?limit=2')).body;
    const secondPage = (
      await user.get(`/design-changes?limit=2&cursor=${firstPage.cursor}`)
    ).body;

    expect(firstPage).toMatchObject({
      changes: [{ name: 'A' }, { name: 'B' }],
      hasMore: true,
    });
    expect(secondPage).toMatchObject({
      changes: [{ name: 'C' }],
      hasMore: false,
    });
  });

  it('reports a deletion as a tombstone', async () => {
    await putDesign(user, design);
    const { cursor } = (await user.get('/design-changes')).body;

    await user.delete(`/designs/${design.id}`);

    expect(
      (await user.get(`/design-changes?cursor=${cursor}`)).body.changes,
    ).toEqual([{ id: design.id, revision: 2, isDeleted: true }]);
  });

  it('reports a new thumbnail without a new revision', async () => {
    await putDesign(user, design);
    const { cursor } = (await user.get('/design-changes')).body;

    await user.put(
      `/designs/${design.id}/thumbnail?revision=1`,
      await createPng(),
      PNG_HEADERS,
    );

    expect(
      (await user.get(`/design-changes?cursor=${cursor}`)).body.changes,
    ).toMatchObject([{ revision: 1, thumbnailRevision: 1 }]);
  });

  it.each(['cursor=abc', `cursor=${'9'.repeat(30)}`, 'limit=0', 'limit=201'])(
    'refuses the query %s',
    async query => {
      expectError(await user.get(`/designs?${query}`), 400, 'invalidRequest');
    },
  );
});

describe('another account', () => {
  let otherUser;
  beforeEach(async () => {
    otherUser = await backend.signInWithTrial();
    await putDesign(user, design);
    await user.put(
      `/designs/${design.id}/thumbnail`,
      await createPng(),
      PNG_HEADERS,
    );
  });

  it('lists nothing', async () => {
    expect((await otherUser.get('/designs')).body.designs).toEqual([]);
    expect((await otherUser.get('/design-changes')).body.changes).toEqual([]);
  });

  it.each(['', '/thumbnail'])('cannot read /designs/:id%s', async suffix => {
    expectError(
      await otherUser.get(`/designs/${design.id}${suffix}`),
      404,
      'notFound',
    );
  });

  it('cannot change or delete the design through its id', async () => {
    await putDesign(otherUser, { ...design, name: 'Other' });
    await otherUser.delete(`/designs/${design.id}`);

    expect((await user.get(`/designs/${design.id}`)).body.name).toBe(
      design.name,
    );
  });
});

describe('after the trial has ended', () => {
  beforeEach(async () => {
    await putDesign(user, design);
    await backend.endTrial(user);
  });

  it('still lists and deletes the design', async () => {
    expect((await user.get('/designs')).body.designs).toHaveLength(1);
    expect((await user.delete(`/designs/${design.id}`)).status).toBe(204);
  });

  it('does not reopen the design', async () => {
    expectError(await user.get(`/designs/${design.id}`), 403, 'proRequired');
  });
});
