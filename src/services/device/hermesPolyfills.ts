// three.js's CommonJS build, which @react-three/fiber's native entry requires, calls
// `process.emitWarning` on load. React Native's `process` lacks it, so the app would not launch.
process.emitWarning ??= (): void => undefined;

// `WebGLRenderer`'s constructor creates a `FinalizationRegistry`, which Hermes lacks. ECMAScript
// permits a registry that never calls back, and the scene disposes its resources explicitly.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
};
