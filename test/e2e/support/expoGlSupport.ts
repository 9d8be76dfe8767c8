import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const SOURCE_DIRECTORY = join(dirname(require.resolve('expo-gl/package.json')), 'common');

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Reads from the installed expo-gl's C++ source which parts of WebGL it implements. */
export function readExpoGlSupport() {
  const source = readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => /^EXWebGLMethods.*\.cpp$/.test(fileName))
    .map((fileName) => readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const [unimplementedCases] = listCaptures(source, /\/\/ Unimplemented\.\.\.([^]*?)throw/g);
  return {
    methodNames: listCaptures(source, /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm),
    unsupportedParameterNames: listCaptures(unimplementedCases, /case GL_(\w+)/g),
  };
}
