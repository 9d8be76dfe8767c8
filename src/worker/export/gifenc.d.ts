/** The part of gifenc's API in use; the package has no type declarations. */
declare module 'gifenc' {
  interface FrameOptions {
    first: boolean;
    /** Milliseconds; the file stores hundredths of a second. */
    delay: number;
    palette?: readonly (readonly number[])[];
    /** 0 loops forever. */
    repeat: number;
    transparent: boolean;
    transparentIndex: number;
    dispose: number;
  }

  export function GIFEncoder(options: { auto: boolean }): {
    stream: { writeBytes(bytes: Uint8Array): void };
    writeHeader(): void;
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytesView(): Uint8Array;
    reset(): void;
  };

  export function quantize(rgba: Uint8Array, maxColorCount: number): number[][];
}
