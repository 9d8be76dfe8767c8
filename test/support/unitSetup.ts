jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
