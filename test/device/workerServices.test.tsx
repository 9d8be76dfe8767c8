import { runInNewContext } from 'node:vm';
import { act, render, screen } from '@testing-library/react-native';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { createRpcChannel } from '../../src/core/rpc/rpcChannel';
import { createDeviceWorkerServices } from '../../src/services/device/workerServices';
import { WorkerUnavailableError } from '../../src/services/mediaWorker/errors';

const mockWebViews = [];

jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  class WebView extends Component {
    componentDidMount() {
      mockWebViews.push(this);
    }
    render() {
      return null;
    }
  }
  return { WebView };
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///asset.bin' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ text: async () => '<html>', size: 9 })),
}));
jest.mock('expo-file-system/legacy', () => ({ readAsStringAsync: jest.fn(async () => 'AAAA') }));

async function mountHost() {
  mockWebViews.length = 0;
  const { MediaWorkerHost, ...services } = createDeviceWorkerServices();
  render(<MediaWorkerHost />);
  await act(async () => {});
  return services;
}

/** Runs a page in the newest WebView, connected only through `injectJavaScript` and `onMessage`. */
async function startPage(runJob) {
  const webView = mockWebViews.at(-1);
  const { rpc, receiveFrame, takeData } = createRpcChannel({ runJob }, (header, payload) =>
    webView.props.onMessage({ nativeEvent: { data: header + payload } }),
  );
  webView.injectJavaScript = (script) =>
    runInNewContext(script, { window: { receiveHostFrame: receiveFrame } });
  await rpc.reportReady(true);
  return { host: rpc, takeData };
}

test('mounts the page at 1×1 on a secure origin and allows no other URL', async () => {
  await mountHost();
  const { source, originWhitelist, onShouldStartLoadWithRequest } = mockWebViews[0].props;

  expect(screen.toJSON().props.style).toMatchObject({ width: 1, height: 1 });
  expect(source).toEqual({ html: '<html>', baseUrl: 'https://localhost/' });
  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: `${source.baseUrl}other` })).toBe(false);
});

test('the self-view restyles the mounted WebView, which may capture and passes touches on', async () => {
  const { setSelfViewBounds } = await mountHost();
  const bounds = { left: 280, top: 500, width: 86, height: 115, borderRadius: 14 };

  act(() => setSelfViewBounds(bounds));
  expect(screen.toJSON().props.style).toMatchObject({
    ...bounds,
    opacity: 1,
    pointerEvents: 'none',
  });
  act(() => setSelfViewBounds(null));
  expect(screen.toJSON().props.style).toMatchObject({ width: 1, height: 1 });

  expect(mockWebViews.map(({ props }) => props)).toMatchObject([
    {
      allowsInlineMediaPlayback: true,
      mediaPlaybackRequiresUserAction: false,
      mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    },
  ]);
});

test('runs a job that reads a range of an asset', async () => {
  const { mediaWorker } = await mountHost();
  const { host, takeData } = await startPage(async (_jobId, name, request) => [
    name,
    request,
    await host.getAssetByteCount('aac_encoder'),
    await host.postAssetRange(0, 'aac_encoder', 6, 3).then(() => takeData(0)),
  ]);

  expect(await mediaWorker.synthesizeSpeech('"\\\n')).toEqual([
    'synthesizeSpeech',
    '"\\\n',
    9,
    'AAAA',
  ]);
  expect(readAsStringAsync).toHaveBeenCalledWith('file:///asset.bin', {
    encoding: 'base64',
    position: 6,
    length: 3,
  });
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s fails the running job and mounts a new WebView',
  async (eventName) => {
    const { mediaWorker } = await mountHost();
    await startPage(() => new Promise(() => {}));
    const rejection = mediaWorker.generateModel({}).catch((error) => error);

    await act(async () => mockWebViews[0].props[eventName]());

    expect(await rejection).toBeInstanceOf(WorkerUnavailableError);
    expect(mockWebViews).toHaveLength(2);
    await startPage(() => 'model');
    expect(await mediaWorker.generateModel({})).toBe('model');
  },
);
