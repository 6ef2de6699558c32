import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFakeProvider } from '../../../dev/fakeProvider';
import { plainJpeg } from '../../../test/support/pictures';
import { startScriptedRunner, type ScriptedRunner } from '../../../test/support/runner';
import { createAlgebra } from '../algebra/algebra';
import type { ExplanationProvider, ExplanationRequest, Progress } from './provider';
import { createRunner } from './runner';
import { algebraBefore, createTutor } from './tutor';

const QUESTION = 'A box holds 12 eggs. Sam buys 4 boxes and breaks 5 eggs. How many are left?';
const STEPS = ['Count the eggs: $12 \\times 4 = 48$.', 'Take the broken ones away: $48 - 5 = 43$.'];
const HINT = 'Start with all the eggs.';
const WRONG = [STEPS[0], 'Take the broken ones away: $48 - 5 = 42$.'];

function solution({ steps = STEPS as unknown[], answer = '$43$', hint = HINT } = {}) {
  const numbered = steps.map((step, at) => `${at + 1}. ${step}`).join('\n');
  return `STEPS:\n${numbered}\nANSWER: ${answer}\nWHY: Work in order.\nHINT: ${hint}`;
}

const algebra = createAlgebra();
const image = await plainJpeg();
let runner: ScriptedRunner;
let tutor: ExplanationProvider;
let progress: Progress[];

beforeAll(async () => {
  runner = await startScriptedRunner();
  tutor = createTutor(algebra, createRunner({ MODEL_URL: runner.url }));
});
afterAll(() => Promise.all([runner.close(), algebra.close()]));

async function explain(given: Partial<ExplanationRequest> = {}, provider = tutor) {
  const typedText = given.image ? null : QUESTION;
  const request: ExplanationRequest = {
    image: null,
    typedText,
    correctedText: null,
    style: 'steps',
    notes: [],
    ...given,
  };
  progress = [];
  const onProgress = async (news: Progress) => void progress.push(news);
  const watcher = { signal: new AbortController().signal, onProgress };
  return (await provider.answerAtOnce(request)) ?? provider.explain(request, watcher);
}

const asked = () => runner.requests.map((request) => request.asked);

describe('reading', () => {
  test('a photo is read, solved and checked in one conversation that only grows', async () => {
    runner.script(QUESTION, solution());
    expect(await explain({ image })).toMatchObject({
      readAs: QUESTION,
      hint: HINT,
      steps: STEPS,
      concise: '$43$\n\nWork in order.',
      finalAnswer: '43',
      writtenBy: 'model',
      model: 'scripted',
      checks: { steps: [{ verdict: 'checked' }, { verdict: 'checked' }] },
    });
    expect(progress).toEqual([
      { stage: 'solving', readAs: QUESTION },
      { stage: 'checking', readAs: QUESTION },
    ]);
    const [first, second, third] = runner.requests.map(({ body }) => body);
    expect(first).toMatchObject({ temperature: 0, presence_penalty: 0 });
    expect(second.messages.slice(0, 3)).toEqual([
      ...first.messages,
      { role: 'assistant', content: QUESTION },
    ]);
    expect(third).toBeUndefined();
  });

  test('nothing that varies comes before the photo', async () => {
    const openings = [];
    for (const given of [{}, { typedText: 'Number 3', style: 'hint' as const, notes: ['Draw.'] }]) {
      runner.script(QUESTION, solution());
      await explain({ image, ...given });
      const [system, { content }] = runner.requests[0]!.body.messages;
      expect(content[1].image_url.url).toMatch(/^data:image\/jpeg;base64,/);
      openings.push([system, content[0]]);
    }
    expect(openings[0]).toEqual(openings[1]);
    expect(asked()[0]).toContain('Number 3');
  });

  test('several exercises with none named fail with that reason', async () => {
    runner.script('SEVERAL');
    await expect(explain({ image })).rejects.toMatchObject({ reason: 'several_exercises' });
  });

  test('naming an exercise makes no question of a photo that has none', async () => {
    runner.script('NONE', solution());
    await expect(explain({ image, typedText: 'number 3' })).rejects.toMatchObject({
      reason: 'no_question',
    });
  });

  test('a model that solves when told to read is asked for the question alone', async () => {
    runner.script(solution(), QUESTION, solution());
    expect(await explain({ image })).toMatchObject({ readAs: QUESTION });
  });

  test('a figure alone goes with its typed question', async () => {
    runner.script('NONE', solution());
    expect(await explain({ image, typedText: QUESTION })).toMatchObject({
      readAs: QUESTION,
      steps: STEPS,
    });
    expect(asked()[1]).toContain(QUESTION);
  });

  test('a corrected text replaces reading, and the photo still goes along for its figure', async () => {
    runner.script(solution());
    expect(await explain({ image, correctedText: QUESTION })).toMatchObject({ readAs: QUESTION });
    expect(asked()).toEqual([expect.stringContaining(QUESTION)]);
    expect(runner.requests[0]?.body.messages[1].content[0].type).toBe('image_url');
  });

  test("the student's working is kept apart, and its first wrong line is found", async () => {
    runner.script('Solve $2x+3=11$.\nWORK:\n$2x=11-3$\n$2x=14$\n$x=7$');
    const { readAs, finalAnswer, working } = await explain({ image });
    expect(readAs).not.toContain('14');
    expect(finalAnswer).toBe('x=4');
    expect(working).toHaveLength(3);
    expect(working.find(({ check }) => check.verdict === 'mismatch')?.line).toBe('$2x=14$');
  });
});

describe('solving', () => {
  test('TeX with backslashes comes through unchanged', async () => {
    const steps = ['$\\frac{3}{4} \\times \\beta$', '$\\begin{bmatrix}1\\\\2\\end{bmatrix}$'];
    runner.script(solution({ steps }));
    expect((await explain()).steps).toEqual(steps);
  });

  test.each(['<think>It is 9.</think>Try halving.', 'It is 9.</think>Try halving.'])(
    'thinking is never shown: %s',
    async (hint) => {
      runner.script(solution({ hint: '' }), hint);
      expect((await explain()).hint).toBe('Try halving.');
    },
  );

  test('each missing section is asked for in a turn of its own', async () => {
    runner.script('Let me see.', `1. ${STEPS[0]}\n2. ${STEPS[1]}`, '43 eggs', `Hint: ${HINT}`);
    expect(await explain()).toMatchObject({ steps: STEPS, concise: '43 eggs', hint: HINT });
    expect(asked().slice(1).join()).toMatch(/only the steps.*only the final result.*only the hint/);
  });

  test('the style and the notes are in the prompt', async () => {
    runner.script(solution());
    await explain({ style: 'hint', notes: ['Draw a bar model.', 'Name the unit.'] });
    await explain({ style: 'concise' });
    expect(asked()[0]).toMatch(/Draw a bar model.*Name the unit.*The hint matters most/s);
    expect(asked()[1]).toContain('brief');
  });

  test('a question in French is left to the model, which is told to answer in its language', async () => {
    const steps = ['Ajoute 3 : $4x = 12$.', 'Divise par 4 : $x = 3$.'];
    runner.script(solution({ steps, answer: '$x=3$', hint: 'Isole le terme en $x$.' }));
    expect(await explain({ typedText: 'Résous 4x − 3 = 9' })).toMatchObject({ steps });
    expect(asked()[0]).toMatch(/Résous.*in its language/s);
  });

  test('the answers to all parts are kept', async () => {
    runner.script(solution({ answer: '(a) $48$\n(b) $43$' }));
    const typedText = 'Sam buys 4 boxes of 12 eggs. (a) How many eggs? (b) And after 5 break?';
    expect((await explain({ typedText })).concise).toContain('(a) $48$\n(b) $43$');
  });

  test('an answer in prose is no value, and nothing in it counts as checked', async () => {
    const answer =
      'Alliances, rivalry between empires and an arms race turned one murder in Sarajevo into a war across the whole continent.';
    runner.script(
      solution({ steps: ['Recall the alliances.'], answer, hint: 'Think of treaties.' }),
    );
    expect(await explain({ typedText: 'Why did the First World War begin?' })).toMatchObject({
      finalAnswer: null,
      checks: { steps: [{ verdict: 'unchecked' }], answer: { verdict: 'unchecked' } },
    });
  });

  test('a broken reply is left out of the conversation and asked for again', async () => {
    runner.script({ text: 'STEPS:\n1. Count', finish: 'length' }, solution());
    expect((await explain()).steps).toEqual(STEPS);
    expect(runner.requests[1]?.body.messages).toHaveLength(2);
  });
});

describe('checking', () => {
  test.each([`STEPS:\n2. ${STEPS[1]}\nANSWER: $43$`, solution()])(
    'a wrong step is repaired from there on',
    async (mended) => {
      runner.script(solution({ steps: WRONG, answer: '$42$' }), mended);
      expect(await explain()).toMatchObject({ steps: STEPS, finalAnswer: '43', hint: HINT });
      expect(asked()[1]).toMatch(/Step 2 is wrong: .*43/);
    },
  );

  test('a mismatch that remains fails', async () => {
    runner.script(solution({ steps: WRONG, answer: '$42$' }));
    await expect(explain()).rejects.toMatchObject({ reason: 'mismatch' });
  });

  test('a hint that gives the answer away is replaced', async () => {
    const spoiled = solution({
      steps: ['Divide by 5: $x=7$.'],
      answer: '$x=7$',
      hint: 'Write it like x = 7.',
    });
    runner.script(spoiled, 'Undo the multiplication.');
    const answer = await explain({ typedText: '5x=35', notes: ['Use inverses.'] });
    expect(answer.hint).toBe('Undo the multiplication.');
  });

  test("if every hint spoils, the first step's opening words serve", async () => {
    runner.script(solution({ hint: 'You should get 43.' }));
    expect((await explain()).hint).toBe('Count the eggs.');
  });

  test('it fails rather than show a hint that spoils', async () => {
    runner.script(solution({ steps: ['There are 43 left.'], hint: 'You should get 43.' }));
    await expect(explain()).rejects.toMatchObject({ reason: 'hint_spoils' });
  });
});

describe('algebra first', () => {
  const typedText = '2x+3=11';
  const notes = ['Use a balance.'];
  const exact = { writtenBy: 'algebra', finalAnswer: 'x=4', caveats: [] };
  const byModel = (answer: string) =>
    solution({ steps: ['Take the same from both pans.'], answer });

  test('typed or corrected algebra needs no model', async () => {
    runner.script();
    expect(await explain({ typedText })).toMatchObject(exact);
    expect(await explain({ image, correctedText: typedText })).toMatchObject(exact);
    expect(runner.requests).toEqual([]);
  });

  test('photographed algebra costs only the reading', async () => {
    runner.script('3) Solve $2x+3=11$.');
    expect(await explain({ image, typedText: 'number 3' })).toMatchObject(exact);
    expect(runner.requests).toHaveLength(1);
  });

  test('with notes the model writes, and its answer is checked against the exact one', async () => {
    runner.script(byModel('$x = 4$'));
    expect(await explain({ typedText, notes })).toMatchObject({
      writtenBy: 'model',
      checks: { answer: { verdict: 'checked' } },
    });
  });

  test.each([byModel('$x = 5$'), byModel('It depends.'), { status: 500 }])(
    'if the model then fails or disagrees, algebra answers and says so',
    async (reply) => {
      runner.script(reply);
      expect(await explain({ typedText, notes })).toMatchObject({
        ...exact,
        caveats: ['notes_not_applied'],
      });
    },
  );

  test('with no model, a whole typed exercise is solved and anything else fails', async () => {
    const alone = createTutor(algebra, null);
    expect(await explain({ image, typedText, notes }, alone)).toMatchObject({
      ...exact,
      caveats: ['photo_not_read', 'notes_not_applied'],
    });
    for (const given of [{}, { image }, { image, typedText: 'x=5' }]) {
      await expect(explain(given, alone)).rejects.toMatchObject({ reason: 'no_model' });
    }
  });

  test("a sample never takes the place of algebra's answer", async () => {
    const provider = algebraBefore(algebra, createFakeProvider());
    expect(await explain({ typedText }, provider)).toMatchObject(exact);
    expect(await explain({ typedText, notes }, provider)).toMatchObject({ writtenBy: 'algebra' });
    expect(await explain({}, provider)).toMatchObject({ writtenBy: 'sample' });
  });
});
