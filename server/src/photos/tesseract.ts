import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const ENGLISH = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

/** Tesseract in a thread of its own. It fetches nothing and writes no file. */
export async function startTesseract(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(ENGLISH)),
    cacheMethod: 'none',
    // A failed job rejects anyway. With no handler it would also be an uncaught exception.
    errorHandler: () => {},
  });
  // Its remarks go to a file in its own memory, and not into the server's log.
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}
