// three.js's CommonJS build, which @react-three/fiber's native entry requires, calls
// `process.emitWarning` on load. React Native's `process` lacks it, so the app would not launch.
process.emitWarning ??= (): void => undefined;
