import { createRef, useLayoutEffect, type CSSProperties, type ReactNode } from 'react';
import { WORKER_PAGE_ASSET } from '../../src/constants/mediaWorker';
import { createMediaWorkerClient } from '../../src/services/mediaWorker/client';
import {
  createHostComponent,
  type WorkerPageProps,
} from '../../src/services/mediaWorker/createHostComponent';
import type { WorkerServices } from '../../src/types/mediaWorker';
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

export function createBrowserWorkerServices(): WorkerServices {
  const iframeRef = createRef<HTMLIFrameElement>();
  const client = createMediaWorkerClient({
    assets: browserAssets,
    // A sandboxed iframe has an opaque origin, which no target origin can name.
    postFrame: (frame) => iframeRef.current?.contentWindow?.postMessage(frame, '*'),
  });

  function WorkerIframe({ html, onFrame }: WorkerPageProps): ReactNode {
    useLayoutEffect(() => {
      function handleMessage({ source, data }: MessageEvent<unknown>): void {
        if (source === iframeRef.current?.contentWindow && typeof data === 'string') onFrame(data);
      }
      window.addEventListener('message', handleMessage);
      return (): void => window.removeEventListener('message', handleMessage);
    }, [onFrame]);

    return (
      <iframe
        ref={iframeRef}
        title="Media worker"
        data-testid="media-worker"
        aria-hidden
        tabIndex={-1}
        sandbox="allow-scripts"
        srcDoc={html}
        style={iframeStyle}
      />
    );
  }

  return {
    assetReader: browserAssets,
    mediaWorker: client.mediaWorker,
    MediaWorkerHost: createHostComponent(client, readPageHtml, WorkerIframe),
  };
}

const iframeStyle: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  border: 0,
  opacity: 0.01,
  pointerEvents: 'none',
};
