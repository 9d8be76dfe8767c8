import { createBirpc, type BirpcReturn } from 'birpc';
import type { Base64 } from '../../types/binary';

/** Maximum payload of one frame, in UTF-16 code units. */
const MAX_PAYLOAD_LENGTH = 192 * 1024;

/**
 * The first character of a frame. A JSON message is `continued` frames and a `final` one. A `data`
 * frame is `#<transferId>:<base64>`, which needs no escaping and so never passes through JSON.
 */
const PREFIX = { continued: '+', final: '.', data: '#' };

/** Sends the frame `header + payload`. The parts are separate so that a transport copies them once. */
export type FrameSender = (header: string, payload: string) => void;

export interface RpcChannel<Remote extends object, Local extends object> {
  rpc: BirpcReturn<Remote, Local>;
  /** Must receive the frames that the other end posts, in order. */
  receiveFrame(frame: string): void;
  /** Sends `data` ahead of any later message. `data` must come from a base64 encoder. */
  postData(transferId: number, data: Base64): void;
  /** Returns and releases the data that has arrived for `transferId`. */
  takeData(transferId: number): Base64;
}

/** `e` is the field in which birpc sends a thrown value. */
interface RpcMessage {
  e?: unknown;
}

function serializeError(error: unknown): Partial<Error> {
  const { name = 'Error', message = String(error), stack, cause } = error as Partial<Error>;
  return { name, message, stack, cause: cause && serializeError(cause) };
}

function deserializeError({ cause, ...fields }: Partial<Error>): Error {
  return Object.assign(new Error(), fields, cause ? { cause: deserializeError(cause) } : {});
}

function serializeMessage(message: RpcMessage): string {
  return JSON.stringify(message.e ? { ...message, e: serializeError(message.e) } : message);
}

function deserializeMessage(text: string): RpcMessage {
  const message = JSON.parse(text) as RpcMessage;
  return message.e ? { ...message, e: deserializeError(message.e) } : message;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Connects `localMethods` to the other end of an ordered transport that carries only strings. */
export function createRpcChannel<Remote extends object, Local extends object>(
  localMethods: Local,
  postFrame: FrameSender,
): RpcChannel<Remote, Local> {
  let dispatchMessage: ((text: string) => void) | null = null;
  const payloads: string[] = [];
  const dataByTransferId = new Map<number, Base64>();

  function postText(text: string, continuedPrefix: string, finalPrefix = continuedPrefix): void {
    if (rpc.$closed) return;
    for (let start = 0, end = 0; start < text.length; start = end) {
      end = start + MAX_PAYLOAD_LENGTH;
      // A native bridge converts each frame to UTF-8, which would corrupt half a surrogate pair.
      if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
      postFrame(end < text.length ? continuedPrefix : finalPrefix, text.slice(start, end));
    }
  }

  const rpc: BirpcReturn<Remote, Local> = createBirpc<Remote, Local>(localMethods, {
    post: (text: string) => postText(text, PREFIX.continued, PREFIX.final),
    on: (listener) => void (dispatchMessage = listener),
    off: () => void (dispatchMessage = null),
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    // A job's duration is unbounded; the client detects a stall from the absence of frames.
    timeout: -1,
  });

  function takeData(transferId: number): Base64 {
    const data = dataByTransferId.get(transferId) ?? '';
    dataByTransferId.delete(transferId);
    return data;
  }

  function receiveFrame(frame: string): void {
    if (frame.startsWith(PREFIX.data)) {
      const separatorIndex = frame.indexOf(':');
      const transferId = Number(frame.slice(1, separatorIndex));
      dataByTransferId.set(transferId, takeData(transferId) + frame.slice(separatorIndex + 1));
      return;
    }
    payloads.push(frame.slice(1));
    if (frame.startsWith(PREFIX.final)) dispatchMessage?.(payloads.splice(0).join(''));
  }

  return {
    rpc,
    receiveFrame,
    takeData,
    postData: (transferId, data) => postText(data, `${PREFIX.data}${transferId}:`),
  };
}

/** Returns JavaScript that delivers a frame when the host evaluates it in the worker page. */
export function createDeliveryScript(header: string, payload: string): string {
  return header.startsWith(PREFIX.data)
    ? `window.receiveHostFrame("${header}${payload}");true`
    : `window.receiveHostFrame(${JSON.stringify(header + payload)});true`;
}
