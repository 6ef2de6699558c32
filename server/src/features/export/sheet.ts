import { readFile } from 'node:fs/promises';
import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import type { Explanation } from '@sqo/domain/explanations';
import type { Typesetter } from '@sqo/domain/formulas';
import type { Question } from '@sqo/domain/questions';
import { splitMath } from '@sqo/domain/reading/math';
import { parseReading } from '@sqo/domain/reading/parse';
import escape from 'escape-html';
import sharp from 'sharp';
import type { MediaFolder } from '../../photos/mediaFolder';
import { labelled, readingHtml } from './readingHtml';

/** About 175 dots an inch across the page. */
const PHOTO_BOX = { width: 1200, height: 900, fit: 'inside', withoutEnlargement: true } as const;
const PHOTOS_AT_ONCE = 4;

type Asked = Pick<Question, 'id' | 'imagePath' | 'correctedText' | 'typedText'>;

export interface Sheet {
  title: string;
  questions: Asked[];
  answers: Map<string, Explanation>;
}

function numbered(kind: string, index: number, html: string): string {
  return `<article class="${kind}"><h2>${index + 1}</h2><div class="parts">${html}</div></article>`;
}

function origin({ model, checks }: Explanation): string {
  const { verdict, detail } = checks.answer;
  return `Written by ${model}. ${verdict === 'checked' ? detail : 'The answer was not checked by code.'}`;
}

/** The page, a question at a time. */
export async function* sheetHtml(
  sheet: Sheet,
  media: MediaFolder,
  typesetter: Typesetter,
): AsyncGenerator<string> {
  const written = (text: string): Promise<string> => readingHtml(parseReading(text), typesetter);

  async function question(
    { imagePath, correctedText, typedText }: Asked,
    index: number,
  ): Promise<string> {
    const stored = imagePath && (await media.read(imagePath));
    const jpeg = stored && (await sharp(stored).resize(PHOTO_BOX).jpeg({ quality: 70 }).toBuffer());
    const photo = jpeg
      ? `<img alt="Photo of the question" src="data:image/jpeg;base64,${jpeg.toString('base64')}">`
      : '';
    const spans = splitMath(withTypesetMath([correctedText, typedText].filter(Boolean).join('\n')));
    return numbered(
      'question',
      index,
      photo + (await readingHtml([{ kind: 'paragraph', spans }], typesetter)),
    );
  }

  async function answer(explanation: Explanation): Promise<string> {
    const { readAs, hint, steps, concise } = explanation;
    let html = readAs && labelled('Read as', await written(readAs));
    html += labelled('Hint', await written(hint));
    for (const [index, step] of steps.entries())
      html += labelled(`Step ${index + 1}`, await written(step));
    return `${html}${labelled('Answer', await written(concise))}<small>${escape(origin(explanation))}</small>`;
  }

  const title = escape(sheet.title);
  yield `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>${title}</title><style>${await readFile(new URL('sheet.css', import.meta.url), 'utf8')}</style>
<header><h1>${title}</h1><small>Questions, oldest first. The answers are at the back.</small></header>`;
  for (let first = 0; first < sheet.questions.length; first += PHOTOS_AT_ONCE) {
    const batch = sheet.questions.slice(first, first + PHOTOS_AT_ONCE);
    yield* await Promise.all(batch.map((asked, offset) => question(asked, first + offset)));
  }

  yield `<header class="back"><h1>Answers</h1><small>${title}</small></header>`;
  for (const [index, { id }] of sheet.questions.entries()) {
    const explanation = sheet.answers.get(id);
    yield numbered(
      'answer',
      index,
      explanation ? await answer(explanation) : '<small>Not explained yet.</small>',
    );
  }
  yield '</html>';
}
