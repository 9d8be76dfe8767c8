import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sampleOutline } from '../../src/core/layout/outline';
import { validateLayout } from '../../src/core/layout/validation';
import { PhotoImportError } from '../../src/services/photo/decodePickedPhoto';
import type { MediaWorker } from '../../src/types/mediaWorker';
import { detectFileVisemes, speakFileText } from '../support/speechFile';
import { createSheetRow, writeContactSheet } from './contactSheet';
import { importFile, type ImportedFile } from './importFile';
import type { PhotoPage } from './photoPage';
import { renderHead } from './renderHead';
import { renderPhotoView } from './renderPhotoView';
import { trackVideoFile } from './trackVideo';

const SKIPPED_FILE_PATTERN = /^\.|\.(json|tem|md)$/i;

type EvaluationServices = PhotoPage & { mediaWorker: MediaWorker };

interface FileResult {
  /** The content of `NAME.json`. */
  report: object;
  summary: string;
  renders?: Record<string, Buffer>;
  sheetRow?: Buffer;
  wavFile?: Buffer;
}

/** Returns the smooth outlines that the editor draws, as `[x, y]` in pixels of the source file. */
function sampleSourceOutlines({ project, convertToSource }: ImportedFile): object {
  return Object.fromEntries(
    project.fit.featureGroups.map((group) => [
      group.groupId,
      sampleOutline(group)
        .map(convertToSource)
        .map(({ x, y }) => [Number(x.toFixed(2)), Number(y.toFixed(2))]),
    ]),
  );
}

async function evaluatePhoto(services: EvaluationServices, filePath: string): Promise<FileResult> {
  const imported = await importFile(services, filePath);
  const { featureGroups, hasOpenMouth, isCharacter } = imported.project.fit;
  const photo = imported.project.photo ?? '';
  const name = path.basename(filePath);
  const photoFile = Buffer.from(photo, 'base64');
  if (!imported.hasDetectedFit) {
    const sheetRow = await createSheetRow(name, photoFile, [], []);
    return { report: { groups: null }, summary: 'no face', sheetRow };
  }

  const isValid = validateLayout(featureGroups, isCharacter).length === 0;
  const renders = {
    ...(await renderHead(services.mediaWorker, imported.project)),
    ...(await renderPhotoView(services.mediaWorker, imported.project)),
  };
  return {
    report: { groups: sampleSourceOutlines(imported), hasOpenMouth, isValid },
    summary: `faceCount=${imported.faceCount} hasOpenMouth=${hasOpenMouth} isValid=${isValid} ${imported.notice ?? ''}`,
    renders,
    sheetRow: await createSheetRow(name, photoFile, featureGroups, Object.values(renders)),
  };
}

async function evaluateFile(services: EvaluationServices, filePath: string): Promise<FileResult> {
  if (/\.txt$/i.test(filePath))
    return speakFileText(services.mediaWorker, readFileSync(filePath, 'utf8'));
  if (/\.mp4$/i.test(filePath)) return trackVideoFile(readFileSync(filePath, 'base64'));
  if (/\.wav$/i.test(filePath)) {
    const visemes = await detectFileVisemes(services.mediaWorker, readFileSync(filePath, 'base64'));
    return { report: visemes, summary: `visemeCount=${visemes.length}` };
  }
  return evaluatePhoto(services, filePath).catch((error: unknown) => {
    if (!(error instanceof PhotoImportError)) throw error;
    return { report: { error: error.message }, summary: error.message };
  });
}

/** Writes the results for each file in `inputDirectory`. Returns the number of files that threw. */
export async function evaluateDirectory(
  services: EvaluationServices,
  inputDirectory: string,
  outputDirectory: string,
  printLine: (line: string) => void,
): Promise<number> {
  const fileNames = readdirSync(inputDirectory)
    .filter((fileName) => !SKIPPED_FILE_PATTERN.test(fileName))
    .filter((fileName) => statSync(path.join(inputDirectory, fileName)).isFile())
    .sort();
  mkdirSync(outputDirectory, { recursive: true });

  const outputNames = new Set<string>();
  const sheetRows: Buffer[] = [];
  let failureCount = 0;
  for (const fileName of fileNames) {
    // Files that differ only in their extension must not overwrite each other's results.
    const { name } = path.parse(fileName);
    const outputPrefix = path.join(outputDirectory, outputNames.has(name) ? fileName : name);
    outputNames.add(name);
    try {
      const { report, summary, renders, sheetRow, wavFile } = await evaluateFile(
        services,
        path.join(inputDirectory, fileName),
      );
      writeFileSync(`${outputPrefix}.json`, JSON.stringify(report));
      for (const [shotName, file] of Object.entries(renders ?? {})) {
        writeFileSync(`${outputPrefix}.${shotName}.png`, file);
      }
      if (wavFile) writeFileSync(`${outputPrefix}.wav`, wavFile);
      if (sheetRow) sheetRows.push(sheetRow);
      printLine(`${fileName}: ${summary}`);
    } catch (error) {
      failureCount++;
      printLine(`${fileName}: FAILED with ${String(error)}`);
    }
  }
  if (sheetRows.length > 0)
    await writeContactSheet(sheetRows, path.join(outputDirectory, 'contact-sheet.jpg'));
  return failureCount;
}
