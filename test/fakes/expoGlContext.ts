const GL_SAMPLER_2D = 0x8b5e;

/**
 * Returns a stub of expo-gl's context that draws nothing. Each constant evaluates to its own name
 * and each method is a Jest mock. Every program has one uniform, the `map` sampler.
 */
export function createFakeExpoGlContext() {
  const results = {
    getParameter: (name) => {
      if (name === 'VERSION') return 'OpenGL ES 3.0';
      return name === 'VIEWPORT' || name === 'SCISSOR_BOX' ? new Int32Array(4) : 4096;
    },
    getContextAttributes: () => ({ alpha: true, antialias: false }),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_program, name) => Number(name !== 'ACTIVE_ATTRIBUTES'),
    getActiveUniform: () => ({ name: 'map', type: GL_SAMPLER_2D, size: 1 }),
  };
  const members = { drawingBufferWidth: 780, drawingBufferHeight: 1200 };
  return new Proxy(members, {
    get(target, name) {
      if (typeof name !== 'string' || name === 'then') return undefined;
      if (/^[A-Z]/.test(name)) return name;
      const createResult = results[name] ?? (() => (name.startsWith('create') ? {} : null));
      return (target[name] ??= jest.fn(createResult));
    },
  });
}
