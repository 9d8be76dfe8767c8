import { File } from 'expo-file-system';
import { createRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';
import { WORKER_PAGE_ASSET, WORKER_PAGE_URL } from '../../constants/mediaWorker';
import { createDeliveryScript } from '../../core/rpc/rpcChannel';
import type { WorkerServices } from '../../types/mediaWorker';
import type { SelfViewBounds } from '../../types/tracking';
import { createMediaWorkerClient } from '../mediaWorker/client';
import { createHostComponent, type WorkerPageProps } from '../mediaWorker/createHostComponent';
import { deviceAssets } from './deviceAssets';

/** A URL outside `originWhitelist` would open in the system browser instead of being blocked. */
const ALL_ORIGINS = ['*'];

async function readPageHtml(): Promise<string> {
  return new File(await deviceAssets.getAssetUri(WORKER_PAGE_ASSET)).text();
}

export function createDeviceWorkerServices(): WorkerServices {
  const webViewRef = createRef<WebView>();
  const boundsStore = createStore<SelfViewBounds | null>(() => null);
  const client = createMediaWorkerClient({
    assets: deviceAssets,
    postFrame: (header, payload) =>
      webViewRef.current?.injectJavaScript(createDeliveryScript(header, payload)),
  });

  function handleTermination(): void {
    client.restartPage('the WebView process terminated');
  }

  function WorkerWebView({ html, onFrame }: WorkerPageProps): ReactNode {
    const bounds = useStore(boundsStore);
    return (
      <View aria-hidden style={{ ...styles.container, ...(bounds && { ...bounds, opacity: 1 }) }}>
        <WebView
          ref={webViewRef}
          testID="media-worker"
          source={{ html, baseUrl: WORKER_PAGE_URL }}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={({ url }) => url === WORKER_PAGE_URL}
          onMessage={({ nativeEvent }) => onFrame(nativeEvent.data)}
          onContentProcessDidTerminate={handleTermination}
          onRenderProcessGone={handleTermination}
          domStorageEnabled={false}
          scrollEnabled={false}
          allowsInlineMediaPlayback
          mediaPlaybackRequiresUserAction={false}
          mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
          style={styles.webView}
        />
      </View>
    );
  }

  return {
    assetReader: deviceAssets,
    mediaWorker: client.mediaWorker,
    captureWorker: client.mediaWorker,
    setSelfViewBounds: (bounds) => boundsStore.setState(bounds, true),
    MediaWorkerHost: createHostComponent(client, readPageHtml, WorkerWebView),
  };
}

const styles = StyleSheet.create({
  // iOS never loads a WebView with `display: none`.
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  webView: { backgroundColor: 'transparent' },
});
