/**
 * Resolves in a later task, so that the page can receive frames such as a cancellation. Timers and
 * `requestAnimationFrame` are unsuitable: a hidden page has them throttled.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = (): void => {
      port1.close();
      port2.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
