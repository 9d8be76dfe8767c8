import {
  createRef,
  useLayoutEffect,
  type ComponentProps,
  type ComponentType,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { createStore, useStore } from 'zustand';
import { WORKER_PAGE_ASSET } from '../../src/constants/mediaWorker';
import { createMediaWorkerClient } from '../../src/services/mediaWorker/client';
import {
  createHostComponent,
  type WorkerPageProps,
} from '../../src/services/mediaWorker/createHostComponent';
import type { WorkerServices } from '../../src/types/mediaWorker';
import type { SelfViewBounds } from '../../src/types/tracking';
import { browserAssets, fetchAssetBlob } from './browserAssets';

/** Stands in for react-native-webview's bridge. It precedes the page's CSP, which would block it. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (frame) => parent.postMessage(frame, '*') };
addEventListener('message', ({ source, data }) => source === parent && receiveHostFrame(data));
</script>`;

async function readPageHtml(): Promise<string> {
  const html = await (await fetchAssetBlob(WORKER_PAGE_ASSET)).text();
  return html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

type IframeProps = ComponentProps<'iframe'>;

function createIframeWorker(
  Iframe: ComponentType<IframeProps>,
): Pick<WorkerServices, 'mediaWorker' | 'MediaWorkerHost'> {
  const iframeRef = createRef<HTMLIFrameElement>();
  const client = createMediaWorkerClient({
    assets: browserAssets,
    // A sandboxed iframe has an opaque origin, which no target origin can name.
    postFrame: (header, payload) =>
      iframeRef.current?.contentWindow?.postMessage(header + payload, '*'),
  });

  function WorkerIframe({ html, onFrame }: WorkerPageProps): ReactNode {
    useLayoutEffect(() => {
      function handleMessage({ source, data }: MessageEvent<unknown>): void {
        if (source === iframeRef.current?.contentWindow && typeof data === 'string') onFrame(data);
      }
      window.addEventListener('message', handleMessage);
      return (): void => window.removeEventListener('message', handleMessage);
    }, [onFrame]);

    return <Iframe ref={iframeRef} aria-hidden tabIndex={-1} srcDoc={html} style={iframeStyle} />;
  }

  return {
    mediaWorker: client.mediaWorker,
    MediaWorkerHost: createHostComponent(client, readPageHtml, WorkerIframe),
  };
}

function SandboxedIframe(props: IframeProps): ReactNode {
  return (
    <iframe {...props} title="Media worker" data-testid="media-worker" sandbox="allow-scripts" />
  );
}

/**
 * The sandbox gives the worker its own thread, as on a phone, but its opaque origin cannot open a
 * camera. So the capture jobs run in a second copy of the page, which is mounted on first use.
 */
export function createBrowserWorkerServices(): WorkerServices {
  const selfViewStore = createStore(() => ({
    isMounted: false,
    bounds: null as SelfViewBounds | null,
  }));

  function CaptureIframe(props: IframeProps): ReactNode {
    const { bounds } = useStore(selfViewStore);
    const style = { ...iframeStyle, ...(bounds && { ...bounds, opacity: 1 }) };
    return <iframe {...props} title="Camera" data-testid="capture-worker" style={style} />;
  }

  const { mediaWorker, MediaWorkerHost: SandboxedHost } = createIframeWorker(SandboxedIframe);
  const { mediaWorker: captureWorker, MediaWorkerHost: CaptureHost } =
    createIframeWorker(CaptureIframe);

  function MediaWorkerHost(): ReactNode {
    const { isMounted } = useStore(selfViewStore);
    return (
      <>
        <SandboxedHost />
        {isMounted && <CaptureHost />}
      </>
    );
  }

  return {
    assetReader: browserAssets,
    mediaWorker,
    captureWorker,
    setSelfViewBounds: (bounds) => selfViewStore.setState({ isMounted: true, bounds }),
    MediaWorkerHost,
  };
}

const iframeStyle: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  border: 0,
  // An iframe is opaque if its colour scheme differs from its document's.
  colorScheme: 'light',
  opacity: 0.01,
  pointerEvents: 'none',
};
