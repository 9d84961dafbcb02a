import { Channel } from '../../src/laser/Channel';

async function openChannel() {
  const socket = {
    sentText: '',
    write: bytes => (socket.sentText += String.fromCharCode(...bytes)),
    close: jest.fn(),
  };
  const onLoss = jest.fn();
  const channel = new Channel({ onLine: () => {}, onLoss });
  let receiveText;
  const transport = {
    async openSocket(_address, { onData }) {
      receiveText = onData;
      return socket;
    },
  };
  await channel.open(
    transport,
    { host: 'localhost', port: 1 },
    new AbortController().signal,
  );
  return { channel, socket, onLoss, receiveText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

it('sends a real-time byte ahead of a queued command', async () => {
  const { channel, socket, receiveText } = await openChannel();
  channel.sendCommands(['G0 X1']);
  channel.sendCommands(['G0 X2']);
  await flushPromises();

  channel.sendRealtime('feedHold');
  receiveText('ok\r\n');
  await flushPromises();

  expect(socket.sentText).toBe('G0 X1\n!G0 X2\n');
});

it('drops a queued command whose signal has aborted', async () => {
  const { channel, socket, receiveText } = await openChannel();
  const controller = new AbortController();
  channel.sendCommands(['G0 X1']);
  const queued = channel.sendCommands(['M4 S10'], {
    signal: controller.signal,
  });
  await flushPromises();

  controller.abort();
  receiveText('ok\r\n');

  await expect(queued).rejects.toMatchObject({ code: 'cancelled' });
  expect(socket.sentText).toBe('G0 X1\n');
});

it("does not take FluidNC's error:113 or a file's error for a reply", async () => {
  const { channel, receiveText } = await openChannel();
  const reply = channel.sendCommands(['M5']);
  await flushPromises();

  receiveText('error:113\r\nerror:2 in SD file at line 3\r\nok\r\n');

  expect((await reply).refusal).toBeNull();
});

it('reports the alarm that precedes an ok', async () => {
  const { channel, receiveText } = await openChannel();
  const reply = channel.sendCommands(['$H']);
  await flushPromises();

  receiveText('ALARM:9\r\nok\r\n');

  expect((await reply).refusal).toEqual({ kind: 'alarm', number: 9 });
});

it('closes on a timeout, because a late reply would be paired with the next command', async () => {
  const { channel, socket, onLoss } = await openChannel();
  const error = channel.sendCommands(['M5']).catch(thrown => thrown);

  await jest.advanceTimersByTimeAsync(5000);

  expect((await error).code).toBe('laserNotFound');
  expect([socket.close.mock.calls.length, onLoss.mock.calls.length]).toEqual([
    1, 1,
  ]);
});
