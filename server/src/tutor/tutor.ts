import type { Algebra } from '../algebra/algebra';
import { modelImage } from '../photos/modelImage';
import { startConversation } from './conversation';
import { bestAnswer, exactAnswer, withCaveat } from './exact';
import { ExplanationFailure } from './failures';
import * as prompts from './prompts';
import type { Answer, ExplanationProvider, ExplanationRequest, Watcher } from './provider';
import { readPhoto, wholeQuestion } from './reading';
import type { Runner } from './runner';
import { solveWithModel } from './solving';

async function checkWorking(
  algebra: Algebra,
  question: string,
  lines: string[] = [],
): Promise<Answer['working']> {
  if (!lines.length) return [];
  const { steps } = await algebra.checkSolution({ question, steps: lines });
  return steps.map((check, at) => ({ line: lines[at] ?? '', check }));
}

/** One conversation with the model: read, solve, check. */
async function converse(
  algebra: Algebra,
  runner: Runner,
  request: ExplanationRequest,
  watcher: Watcher,
): Promise<Answer> {
  const { image, typedText, correctedText, notes } = request;
  const conversation = startConversation(runner, watcher.signal);
  const photo = image && (await modelImage(image)).jpeg;
  const reading = photo && !correctedText ? await readPhoto(conversation, photo, typedText) : null;
  const readAs = reading?.question ?? null;
  const question = wholeQuestion(correctedText ?? readAs, typedText);
  if (!question) throw new ExplanationFailure('no_question');
  await watcher.onProgress({ stage: 'solving', readAs });

  const answer = await bestAnswer(await exactAnswer(algebra, question), notes, async () => {
    // A corrected text leaves out any figure, so the photo still goes with it.
    const prompt = prompts.solve(request, [reading ? null : photo, readAs ? null : question]);
    const solution = await solveWithModel({ conversation, algebra, question }, prompt, () =>
      watcher.onProgress({ stage: 'checking', readAs }),
    );
    const model = conversation.model();
    return { ...solution, readAs: question, writtenBy: 'model', model, working: [], caveats: [] };
  });
  return { ...answer, working: await checkWorking(algebra, question, reading?.working) };
}

function needsReading({ image, correctedText }: ExplanationRequest): boolean {
  return image !== null && correctedText === null;
}

async function exactFromText(
  algebra: Algebra,
  request: ExplanationRequest,
): Promise<Answer | null> {
  const exact = await exactAnswer(algebra, wholeQuestion(request.correctedText, request.typedText));
  return exact && needsReading(request) ? withCaveat(exact, 'photo_not_read') : exact;
}

/** Algebra answers what it can from the text alone. `rest` gets the others. */
export function algebraBefore(algebra: Algebra, rest: ExplanationProvider): ExplanationProvider {
  return {
    answerAtOnce: async (request) =>
      request.notes.length ? null : exactFromText(algebra, request),
    explain: async (request, watcher) =>
      bestAnswer(await exactFromText(algebra, request), request.notes, () =>
        rest.explain(request, watcher),
      ),
  };
}

function algebraAlone(algebra: Algebra): ExplanationProvider {
  const answer = async (request: ExplanationRequest): Promise<Answer> =>
    bestAnswer(await exactFromText(algebra, request), request.notes, () =>
      Promise.reject(new ExplanationFailure('no_model')),
    );
  return { answerAtOnce: answer, explain: answer };
}

/** The production provider. A model reads and words; code calculates wherever it can. */
export function createTutor(algebra: Algebra, runner: Runner | null): ExplanationProvider {
  if (!runner) return algebraAlone(algebra);
  return {
    answerAtOnce: async (request) =>
      request.notes.length || needsReading(request) ? null : exactFromText(algebra, request),
    explain: (request, watcher) => converse(algebra, runner, request, watcher),
  };
}
