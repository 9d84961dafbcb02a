import { createNativeFileStore } from '../../src/native/files';
import { fileSystem, resetFileSystem } from './support/fakeFileSystem';
import { setPlatform } from './support/platform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeFileSystem'),
);

const files = createNativeFileStore();

beforeEach(resetFileSystem);

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => setPlatform(os));

  it('reads back every byte value from a new directory', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

    await files.writeBytes('media/a/b.png', bytes);

    expect([...(await files.readBytes('media/a/b.png'))]).toEqual([...bytes]);
  });

  it('replaces an existing file', async () => {
    await files.writeText('design.json', 'the longer first text');

    await files.writeText('design.json', 'Zoë 🐶');

    expect(await files.readText('design.json')).toBe('Zoë 🐶');
  });

  it('reads a bundled font', async () => {
    const path = os === 'ios' ? '/bundle/Lora.ttf' : 'assets:fonts/Lora.ttf';
    fileSystem.files.set(path, Buffer.from([0, 1, 200]));

    expect([...(await files.readFontBytes('Lora.ttf'))]).toEqual([0, 1, 200]);
  });
});

it('leaves only the previous contents when a write fails on Android', async () => {
  setPlatform('android');
  await files.writeText('design.json', 'first');
  fileSystem.isFull = true;

  await expect(files.writeText('design.json', 'second')).rejects.toThrow(
    'ENOSPC',
  );

  expect([...fileSystem.files]).toEqual([
    ['/documents/design.json', Buffer.from('first')],
  ]);
});

it('appends to a file that does not exist yet', async () => {
  await files.appendAscii('jobs/A.NC', 'G21\n');
  await files.appendAscii('jobs/A.NC', 'M5\n');

  expect(await files.readText('jobs/A.NC')).toBe('G21\nM5\n');
});

it('lists a missing directory as empty', async () => {
  expect(await files.listDirectory('media')).toEqual([]);
});

it('removes a directory tree', async () => {
  await files.writeText('media/a/b.svg', '<svg/>');

  await files.removePath('media');

  expect(await files.hasFile('media/a/b.svg')).toBe(false);
});

it('accepts the removal of a missing path', async () => {
  await expect(files.removePath('media/a.png')).resolves.toBeUndefined();
});

it.each(['../Library/secret', 'media/../..', '/etc/hosts', '', '.'])(
  'refuses path=%j',
  async path => {
    await expect(files.removePath(path)).rejects.toThrow(
      'not inside the data directory',
    );
  },
);
