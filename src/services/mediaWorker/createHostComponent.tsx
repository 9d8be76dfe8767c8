import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { logRejection } from '../common/logger';
import type { MediaWorkerClient } from './client';

export interface WorkerPageProps {
  html: string;
  onFrame(frame: string): void;
}

/** Returns the component that mounts `WorkerPage` and remounts it whenever `client` restarts. */
export function createHostComponent(
  client: MediaWorkerClient,
  readPageHtml: () => Promise<string>,
  WorkerPage: ComponentType<WorkerPageProps>,
): ComponentType {
  return function MediaWorkerHost(): ReactNode {
    const { key, connection } = useStore(client.pageStore);
    const [html, setHtml] = useState<string | null>(null);

    // After a failed read, pending jobs time out; that changes `key` and repeats the read.
    useEffect(() => {
      void logRejection('readPageHtml', readPageHtml().then(setHtml));
    }, [key]);

    return html && <WorkerPage key={key} html={html} onFrame={connection.receiveFrame} />;
  };
}
