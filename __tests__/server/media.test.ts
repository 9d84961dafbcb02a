import { deleteExpiredRows } from '../../server/src/maintenance';
import {
  createDesign,
  createPhotoObject,
  createPng,
  PNG_HEADERS,
  putDesign,
  savePhotoDesign,
} from './support/fixtures';
import { expectError, setUpBackend } from './support/testBackend';

jest.mock('../../schemas/api/media', () => ({
  ...jest.requireActual('../../schemas/api/media'),
  MAX_STORAGE_BYTES: 100000,
}));

const SVG_TEXT = '<svg xmlns="http://www.w3.org/2000/svg"/>';
const JSON_HEADERS = { 'content-type': 'application/json' };

const backend = setUpBackend();
let user, png;

beforeEach(async () => {
  user = await backend.signInWithTrial();
  png = await createPng();
});

it.each([
  ['PNG', 'image/png', () => png],
  ['SVG', 'image/svg+xml', () => Buffer.from(SVG_TEXT)],
  [
    'UTF-16 SVG',
    'image/svg+xml',
    () => Buffer.from(`\ufeff${SVG_TEXT}`, 'utf16le'),
  ],
  ['JSON', 'application/json', () => Buffer.from('{ "strokes": [] }')],
])(
  'returns an uploaded %s byte for byte',
  async (_name, contentType, getBytes) => {
    await user.put('/media/file', getBytes(), { 'content-type': contentType });

    const { bytes, headers } = await user.get('/media/file');

    expect(bytes.equals(getBytes())).toBe(true);
    expect(headers.get('content-type')).toContain(contentType);
  },
);

it('serves an SVG so that a browser runs none of its scripts', async () => {
  await user.put('/media/file', SVG_TEXT, { 'content-type': 'image/svg+xml' });

  expect(
    (await user.get('/media/file')).headers.get('content-security-policy'),
  ).toBe("default-src 'none'; sandbox");
});

it.each([
  ['a truncated PNG', 'image/png', () => png.subarray(0, png.length - 40)],
  ['an SVG declared as PNG', 'image/png', () => SVG_TEXT],
  ['a PNG declared as JPEG', 'image/jpeg', () => png],
  ['HTML declared as SVG', 'image/svg+xml', () => '<html></html>'],
  ['malformed JSON', 'application/json', () => '{'],
  ['an empty file', 'image/png', () => ''],
])('refuses %s', async (_name, contentType, getBytes) => {
  expectError(
    await user.put('/media/file', getBytes(), { 'content-type': contentType }),
    400,
    'invalidMedia',
  );
});

it('refuses an unknown content type', async () => {
  expectError(
    await user.put('/media/file', 'text', { 'content-type': 'text/html' }),
    415,
    'unsupportedMediaType',
  );
});

it('refuses an SVG above 5 MiB', async () => {
  const svg = SVG_TEXT.padEnd(5 * 1024 * 1024 + 1);

  expectError(
    await user.put('/media/file', svg, { 'content-type': 'image/svg+xml' }),
    413,
    'payloadTooLarge',
  );
});

it('accepts a repeated upload', async () => {
  await user.put('/media/file', png, PNG_HEADERS);

  expect((await user.put('/media/file', png, PNG_HEADERS)).status).toBe(204);
});

it('refuses other content for an existing id', async () => {
  await user.put('/media/file', png, PNG_HEADERS);

  expectError(
    await user.put('/media/file', await createPng('red'), PNG_HEADERS),
    409,
    'mediaConflict',
  );
});

it('stores only the uploads that fit the quota, also in parallel', async () => {
  const json = '{}'.padEnd(40000);

  const responses = await Promise.all(
    ['a', 'b', 'c'].map(id => user.put(`/media/${id}`, json, JSON_HEADERS)),
  );

  expect(
    responses.map(({ body, status }) => body.code ?? status).sort(),
  ).toEqual([204, 204, 'storageQuotaExceeded']);
});

it('hides media from another account', async () => {
  const { mediaId } = await savePhotoDesign(user);

  expectError(
    await (await backend.signInWithTrial()).get(`/media/${mediaId}`),
    404,
    'notFound',
  );
});

it('names the media that a design lacks, and stores no design', async () => {
  await user.put('/media/present', png, PNG_HEADERS);
  const design = createDesign({
    objects: ['present', 'absent'].map(createPhotoObject),
  });

  const { body } = await putDesign(user, design);

  expect(body).toMatchObject({ code: 'mediaMissing', mediaIds: ['absent'] });
  expect((await user.get('/design-changes')).body.changes).toEqual([]);
});

it('deletes media with the last design that references it', async () => {
  const { design, mediaId } = await savePhotoDesign(user);
  const { design: copy } = await savePhotoDesign(user, mediaId);

  await user.delete(`/designs/${design.id}`);
  expect((await user.get(`/media/${mediaId}`)).status).toBe(200);

  await user.delete(`/designs/${copy.id}`);
  expect((await user.get(`/media/${mediaId}`)).status).toBe(404);
});

it('deletes only the unreferenced media of more than a day', async () => {
  await savePhotoDesign(user, 'referenced');
  await user.put('/media/abandoned', png, PNG_HEADERS);
  await backend.runSql(
    `update media set uploaded_at = now() - interval '2 days'`,
  );
  await user.put('/media/recent', png, PNG_HEADERS);

  await deleteExpiredRows(backend.database);

  const rows = await backend.runSql(
    `select id from media where user_id = '${user.id}' order by id`,
  );
  expect(rows.map(({ id }) => id)).toEqual(['recent', 'referenced']);
});

describe('thumbnails', () => {
  it('returns the uploaded thumbnail', async () => {
    const { design } = await savePhotoDesign(user);

    await user.put(`/designs/${design.id}/thumbnail`, png, PNG_HEADERS);

    expect(
      (await user.get(`/designs/${design.id}/thumbnail`)).bytes.equals(png),
    ).toBe(true);
  });

  it('refuses the thumbnail of an earlier revision', async () => {
    const { design } = await savePhotoDesign(user);
    await putDesign(user, { ...design, name: 'Edited', revision: 1 });

    expectError(
      await user.put(
        `/designs/${design.id}/thumbnail?revision=1`,
        png,
        PNG_HEADERS,
      ),
      409,
      'revisionConflict',
    );
  });

  it('refuses the thumbnail of an unknown design', async () => {
    expectError(
      await user.put('/designs/unknown/thumbnail', png, PNG_HEADERS),
      404,
      'notFound',
    );
  });
});
