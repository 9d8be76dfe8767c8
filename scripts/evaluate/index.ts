import { statSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../support/chromium';
import { openMediaWorker } from '../support/mediaWorker';
import { evaluateDirectory } from './evaluateDirectory';
import { openPhotoPage } from './photoPage';

async function runEvaluation(directories: string[]): Promise<void> {
  if (directories.length !== 2) {
    throw new Error('Usage: npm run evaluate -- <input_directory> <output_directory>');
  }
  // npm runs scripts in the package's root and passes the caller's directory as INIT_CWD.
  const [inputDirectory, outputDirectory] = directories.map((directory) =>
    path.resolve(process.env.INIT_CWD ?? '', directory),
  );
  if (!statSync(inputDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`input_directory=${inputDirectory} is not a directory`);
  }
  if (inputDirectory === outputDirectory) {
    throw new Error(`output_directory=${outputDirectory} must differ from input_directory`);
  }

  const browser = await launchChromium();
  try {
    const { mediaWorker } = await openMediaWorker({ browser });
    const services = { ...(await openPhotoPage(browser)), mediaWorker };
    const failureCount = await evaluateDirectory(
      services,
      inputDirectory,
      outputDirectory,
      console.log,
    );
    if (failureCount > 0) throw new Error(`failureCount=${failureCount}`);
  } finally {
    await browser.close();
  }
}

runEvaluation(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
