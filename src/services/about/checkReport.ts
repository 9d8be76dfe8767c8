import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { describeError } from '../../core/describeError';
import type { Services } from '../../types/services';
import { getLogLines } from '../common/logger';
import { getLocalDirectory } from '../projects/projectPaths';
import { CHECK_PROJECT_ID } from './phoneChecks';

const REPORT_FILE_NAME = 'facelet-report.txt';

export type CheckOutcome =
  | { status: 'waiting' | 'running' }
  | { status: 'passed'; durationMs: number; detail: string }
  | { status: 'failed'; durationMs: number; cause: unknown };

export type CheckResult = CheckOutcome & { label: string };

function describeResult(result: CheckResult): string {
  const summary = `${result.label}: ${result.status}`;
  if (!('durationMs' in result)) return summary;
  const detail = result.status === 'passed' ? result.detail : describeError(result.cause);
  return `${summary} in ${Math.round(result.durationMs)} ms ${detail}`.trimEnd();
}

/** Opens the share sheet with a text file of `results` and the log. */
export async function shareCheckReport(
  { storage, shareFile }: Pick<Services, 'storage' | 'shareFile'>,
  results: readonly CheckResult[],
): Promise<void> {
  const report = [
    `Facelet ${appConfig.expo.version} on ${Platform.OS} ${Platform.Version}\n`,
    ...results.map(describeResult),
    `\nErrors logged: ${getLogLines().length}`,
    ...getLogLines(),
  ].join('\n');
  const path = `${getLocalDirectory(CHECK_PROJECT_ID)}/${REPORT_FILE_NAME}`;
  await storage.writeFile(path, fromByteArray(new TextEncoder().encode(`${report}\n`)));
  const uri = await storage.getFileUri(path);
  await shareFile({ uri, fileName: REPORT_FILE_NAME, mimeType: 'text/plain' });
}
