import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

export interface Recogniser {
  /** The words in a stored photo, or nothing if it has none. */
  read(jpeg: Buffer): Promise<string>;
  close(): Promise<void>;
}

const ENGLISH = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

export function createRecogniser(): Recogniser {
  let worker: Promise<Worker> | undefined;
  return {
    async read(jpeg) {
      worker ??= createWorker('eng', OEM.LSTM_ONLY, {
        langPath: dirname(createRequire(import.meta.url).resolve(ENGLISH)),
        cacheMethod: 'none',
        errorHandler: () => {},
      });
      return (await (await worker).recognize(jpeg)).data.text.trim();
    },
    async close() {
      await (await worker)?.terminate();
    },
  };
}
