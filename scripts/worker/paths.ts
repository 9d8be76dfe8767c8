import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const GENERATED_DIRECTORY = path.join(ROOT_DIRECTORY, 'generated');
