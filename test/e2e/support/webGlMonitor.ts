import type { Page } from '@playwright/test';
import { readExpoGlSupport } from './expoGlSupport';

/** Totals over every WebGL context of the app's own frame; the media worker is not observed. */
interface WebGlReport {
  frameCount: number;
  lastFrame: { drawCallCount: number; triangleCount: number; queryCount: number };
  liveContextCount: number;
  /** Buffers, textures, programs and other objects that exist in contexts that are not lost. */
  liveResourceCount: number;
  /** Calls that expo-gl lacks, or whose arguments it would ignore. */
  unsupportedCalls: string[];
}

declare global {
  function readWebGlReport(): WebGlReport;
}

/** Runs in the page. */
function instrumentWebGl(support: ReturnType<typeof readExpoGlSupport>) {
  if (window !== window.top) return;
  const { prototype } = WebGL2RenderingContext;
  const resourcesByContext = new Map<WebGL2RenderingContext, Set<unknown>>();
  const unsupportedCalls = new Set<string>();
  let frameCount = 0;
  let lastFrame = { drawCallCount: 0, triangleCount: 0, queryCount: 0 };

  function isSupported(name: string, parameters: unknown[]) {
    const [first, second] = parameters;
    if (name === 'getParameter') {
      return support.unsupportedParameterNames.every(
        (key) => Reflect.get(prototype, key) !== first,
      );
    }
    // Any other pixel storage parameter is ignored, which equals a value of 0.
    if (name === 'pixelStorei') {
      return (
        first === prototype.UNPACK_FLIP_Y_WEBGL || first === prototype.UNPACK_ALIGNMENT || !second
      );
    }
    // The `srcOffset` and `length` arguments that can follow an array are ignored.
    if (name === 'bufferData') return parameters.length === 3;
    const hasSourceRange = parameters.slice(0, -1).some((value) => ArrayBuffer.isView(value));
    return support.methodNames.includes(name) && !hasSourceRange;
  }

  /** expo-gl's extension objects have no methods. three.js tolerates a missing `loseContext`. */
  function instrumentExtension(extension: object) {
    return new Proxy(extension, {
      get(target, key) {
        const value = Reflect.get(target, key);
        if (typeof value !== 'function') return value;
        if (key !== 'loseContext') unsupportedCalls.add(String(key));
        return value.bind(target);
      },
    });
  }

  for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
    if (typeof value !== 'function' || name === 'constructor') continue;
    Reflect.set(prototype, name, function (this: WebGL2RenderingContext, ...parameters: number[]) {
      const result = Reflect.apply(value, this, parameters);
      if (name === 'isContextLost') return result;
      const resources = resourcesByContext.get(this) ?? new Set();
      resourcesByContext.set(this, resources);
      if (!isSupported(name, parameters)) unsupportedCalls.add(name);
      if (name.startsWith('create')) resources.add(result);
      if (name.startsWith('delete')) resources.delete(parameters[0]);
      if (name === 'clear') {
        frameCount += 1;
        lastFrame = { drawCallCount: 0, triangleCount: 0, queryCount: 0 };
      }
      if (name === 'drawElements' || name === 'drawArrays') {
        lastFrame.drawCallCount += 1;
        lastFrame.triangleCount += parameters[name === 'drawElements' ? 1 : 2] / 3;
      }
      if (/^(get|is|check|readPixels)/.test(name)) lastFrame.queryCount += 1;
      return name === 'getExtension' && result ? instrumentExtension(result) : result;
    });
  }

  window.readWebGlReport = () => {
    for (const context of resourcesByContext.keys()) {
      if (context.isContextLost()) resourcesByContext.delete(context);
    }
    return {
      frameCount,
      lastFrame,
      liveContextCount: resourcesByContext.size,
      liveResourceCount: [...resourcesByContext.values()].reduce((sum, { size }) => sum + size, 0),
      unsupportedCalls: [...unsupportedCalls],
    };
  };
}

/** Must be called before `page` navigates. */
export async function installWebGlMonitor(page: Page) {
  await page.addInitScript(instrumentWebGl, readExpoGlSupport());
}

export function readWebGlReport(page: Page) {
  return page.evaluate(() => window.readWebGlReport());
}
