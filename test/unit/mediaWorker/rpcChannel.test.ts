import { randomBytes } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { createDeliveryScript, createRpcChannel } from '../../../src/core/rpc/rpcChannel';

/** Connects two channels through a transport that converts each frame to UTF-8, as a WebView does. */
function connectChannels(methods) {
  const frames = [];
  const transmitFrame = (channel, frame) => {
    frames.push(frame);
    channel.receiveFrame(Buffer.from(frame).toString());
  };
  const caller = createRpcChannel({}, (header, payload) => transmitFrame(callee, header + payload));
  const callee = createRpcChannel(methods, (header, payload) =>
    transmitFrame(caller, header + payload),
  );
  return { rpc: caller.rpc, frames };
}

test.each(['', 'x'])(
  'splits a large message without breaking a surrogate pair (prefix=%j)',
  async (prefix) => {
    const { rpc, frames } = connectChannels({ echoValue: (value) => value });
    const text = prefix + '😀'.repeat(250_000);

    expect((await rpc.echoValue(text)) === text).toBe(true);
    expect(frames).toHaveLength(6);
    expect(Math.max(...frames.map(({ length }) => length))).toBeLessThanOrEqual(192 * 1024 + 1);
  },
);

test.each([
  [new RangeError('size=0'), 'RangeError', 'size=0'],
  ['plain text', 'Error', 'plain text'],
])('rejects with an Error when the method throws %p', async (thrownValue, name, message) => {
  const { rpc } = connectChannels({ throwValue: () => Promise.reject(thrownValue) });

  const error = await rpc.throwValue().catch((reason) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(error).toMatchObject({ name, message });
});

test('the delivery script passes any text as data', () => {
  const frame = '.");throw 1;//\\\n</script>\u2028`${x}`';
  const receiveHostFrame = jest.fn();

  expect(
    runInNewContext(createDeliveryScript(frame[0], frame.slice(1)), {
      window: { receiveHostFrame },
    }),
  ).toBe(true);
  expect(receiveHostFrame.mock.calls).toEqual([[frame]]);
});

test('an error keeps its cause', async () => {
  const thrownError = new Error('outer', { cause: new RangeError('inner') });
  const { rpc } = connectChannels({ throwValue: () => Promise.reject(thrownError) });

  await expect(rpc.throwValue()).rejects.toMatchObject({
    cause: { name: 'RangeError', message: 'inner' },
  });
});

test('data arrives whole through the delivery script, without JSON', () => {
  const receiver = createRpcChannel({}, () => {});
  const window = { receiveHostFrame: receiver.receiveFrame };
  const sender = createRpcChannel({}, (header, payload) =>
    runInNewContext(createDeliveryScript(header, payload), { window }),
  );
  const transfers = [400_000, 1].map((byteCount) => randomBytes(byteCount).toString('base64'));
  const stringify = jest.spyOn(JSON, 'stringify');

  transfers.forEach((data, transferId) => sender.postData(transferId, data));

  expect(stringify).not.toHaveBeenCalled();
  expect(transfers.every((data, transferId) => receiver.takeData(transferId) === data)).toBe(true);
  expect(receiver.takeData(0)).toBe('');
});
