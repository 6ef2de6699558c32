import type { Services } from '../../services';
import { ExplanationFailure } from '../../tutor/failures';
import type { ExplanationRequest } from '../../tutor/provider';
import type { Inputs } from './tables';

/** Puts an attempt's inputs to one of the provider's methods. Whatever goes wrong is its outcome. */
export async function askProvider<Result>(
  { media, log }: Pick<Services, 'media' | 'log'>,
  { imagePath, typedText, correctedText, style, notes }: Inputs,
  ask: (request: ExplanationRequest) => Promise<Result>,
): Promise<Result | ExplanationFailure> {
  try {
    const image = imagePath ? await media.read(imagePath) : null;
    if (imagePath && !image) throw new ExplanationFailure('photo_missing');
    return await ask({
      image,
      typedText,
      correctedText,
      style,
      notes: notes.map(({ text }) => text),
    });
  } catch (error) {
    const failure =
      error instanceof ExplanationFailure
        ? error
        : new ExplanationFailure('runner_error', { cause: error });
    log.warn(
      { reason: failure.reason, ...(failure.cause ? { err: failure.cause } : {}) },
      'explanation failed',
    );
    return failure;
  }
}
