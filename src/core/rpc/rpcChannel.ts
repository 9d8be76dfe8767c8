import { createBirpc, type BirpcReturn } from 'birpc';

/** Maximum payload of one frame, in UTF-16 code units. */
const MAX_PAYLOAD_LENGTH = 192 * 1024;
const CONTINUED_PREFIX = '+';
const FINAL_PREFIX = '.';

export interface RpcChannel<Remote extends object, Local extends object> {
  rpc: BirpcReturn<Remote, Local>;
  /** Must receive the frames that the other end posts, in order. */
  receiveFrame(frame: string): void;
}

/** `e` is the field in which birpc sends a thrown value. */
interface RpcMessage {
  e?: unknown;
}

function serializeMessage(message: RpcMessage): string {
  if (!message.e) return JSON.stringify(message);
  const { name = 'Error', message: text = String(message.e), stack } = message.e as Partial<Error>;
  return JSON.stringify({ ...message, e: { name, message: text, stack } });
}

function deserializeMessage(text: string): RpcMessage {
  const message = JSON.parse(text) as RpcMessage;
  return message.e ? { ...message, e: Object.assign(new Error(), message.e) } : message;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Connects `localMethods` to the other end of an ordered transport that carries only strings. */
export function createRpcChannel<Remote extends object, Local extends object>(
  localMethods: Local,
  postFrame: (frame: string) => void,
): RpcChannel<Remote, Local> {
  let dispatchMessage: ((text: string) => void) | null = null;
  const payloads: string[] = [];

  const rpc: BirpcReturn<Remote, Local> = createBirpc<Remote, Local>(localMethods, {
    post: (text: string) => {
      if (rpc.$closed) return;
      for (let start = 0, end = 0; start < text.length; start = end) {
        end = start + MAX_PAYLOAD_LENGTH;
        // A native bridge converts each frame to UTF-8, which would corrupt half a surrogate pair.
        if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
        postFrame((end < text.length ? CONTINUED_PREFIX : FINAL_PREFIX) + text.slice(start, end));
      }
    },
    on: (listener) => void (dispatchMessage = listener),
    off: () => void (dispatchMessage = null),
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    // A job's duration is unbounded; the client detects a stall from the absence of frames.
    timeout: -1,
  });

  return {
    rpc,
    receiveFrame: (frame) => {
      payloads.push(frame.slice(1));
      if (frame.startsWith(FINAL_PREFIX)) dispatchMessage?.(payloads.splice(0).join(''));
    },
  };
}

/** Returns JavaScript that delivers `frame` when the host evaluates it in the worker page. */
export function createDeliveryScript(frame: string): string {
  return `window.receiveHostFrame(${JSON.stringify(frame)});true`;
}
