import {
  findListedByteCount,
  parseCardListing,
} from '../../src/laser/cardListing';

it('reads rounded and exact sizes, and the free space', () => {
  const body =
    '{"files":[{"name":"job1.nc","size":"1.21 KB"},{"name":"B.NC","size":"67"},{"name":"logs","size":"-1"}],"path":"/","total":"2.00 MB","used":"1.00 MB","occupation":"50","status":"Ok"}';

  const { fileSizes, freeByteCount } = parseCardListing(
    { status: 200, body },
    'cardUnreadable',
  );

  expect(Object.fromEntries(fileSizes)).toEqual({
    'JOB1.NC': { byteCount: 1239.04, toleranceByteCount: 10.24 },
    'B.NC': { byteCount: 67, toleranceByteCount: 0 },
    LOGS: null,
  });
  expect(freeByteCount).toBe(1048576);
});

it.each([
  [200, '{"status":"No SD Card"}', 'cardMissing'],
  [500, '{"status":"No SD card"}', 'cardMissing'],
  [200, '{"status":"Busy"}', 'laserBusy'],
  [401, '', 'laserLoginRequired'],
  [200, '{"status":"Authentication failed!"}', 'laserLoginRequired'],
  [200, '<html>Captive portal</html>', 'cardUnreadable'],
])('refuses HTTP %i %s as %s', (status, body, code) => {
  expect(() => parseCardListing({ status, body }, 'cardUnreadable')).toThrow(
    code,
  );
});

it('finds the exact size of the file in the root, not of its namesake in a directory', () => {
  const lines = ['[FILE:/old/JOB1.NC|SIZE:5]', '[FILE:/JOB1.NC|SIZE:67]'];

  expect(findListedByteCount(lines, 'JOB1.NC')).toBe(67);
});
