import { startsWorking } from './steps';

/** A model that writes in another language often translates the labels too. */
const LABELS = {
  steps: '(?:numbered |full |solution )?steps|solution|[ée]tapes|pass?os|schritte|步骤',
  answer: '(?:final )?answers?|r[ée]ponse|respuesta|resposta|antwort|答案',
  why: 'why|concise|pourquoi|por ?qu[éê]|warum|原因',
  hint: 'hint|indice|pista|dica|hinweis|tipp|提示',
};

export type Section = keyof typeof LABELS;
export type Sections = Partial<Record<Section | 'unlabelled', string>>;

const HEADINGS = Object.entries(LABELS).map(([section, label]) => ({
  section: section as Section,
  pattern: new RegExp(
    `^ {0,3}(?:#+ *(?:\\d\\. )?)?(?<bold>\\*\\*)?(?<label>${label})(?<end>(?:\\*\\*)? ?[:：](?:\\*\\*)?|(?:\\*\\*)? *$)(?<rest>.*)`,
    'i',
  ),
}));

interface Heading {
  section: Section;
  inCapitals: boolean;
  rest: string;
}

function headingOf(line: string): Heading | undefined {
  for (const { section, pattern } of HEADINGS) {
    const { bold, label, end = '', rest = '' } = pattern.exec(line)?.groups ?? {};
    if (!label) continue;
    const stillBold = bold && !end.includes('**') ? '**' : '';
    return { section, inCapitals: label === label.toUpperCase(), rest: stillBold + rest.trim() };
  }
  return undefined;
}

export function withoutFence(reply: string): string {
  return reply.replace(/^```(?:text|markdown|latex)?\n(.*)\n```$/s, '$1');
}

/** The text under each label. One that comes again, as for part (b), adds to its section. */
export function sectionsOf(reply: string): Sections {
  const lines = withoutFence(reply).split('\n');
  const headings = lines.map(headingOf);
  const capitalised = new Set(headings.map((heading) => heading?.inCapitals && heading.section));
  const runs: { section: keyof Sections; lines: string[] }[] = [
    { section: 'unlabelled', lines: [] },
  ];
  const working = headings.some((heading) => heading?.section === 'steps') ? 'steps' : 'unlabelled';
  const lastAnswer = headings.findLastIndex((heading) => heading?.section === 'answer');
  lines.forEach((line, at) => {
    const heading = headings[at];
    const betweenAnswers = runs.at(-1)?.section === 'answer' && at < lastAnswer;
    // Beside "ANSWER:", a line that starts with "Answer:" is part of a step.
    if (heading && (heading.inCapitals || !capitalised.has(heading.section))) {
      runs.push({ section: heading.section, lines: [heading.rest] });
    } else if (betweenAnswers && startsWorking(line)) {
      runs.push({ section: working, lines: [line] });
    } else if (!/^[-*_]{3,}$/.test(line)) runs.at(-1)?.lines.push(line);
  });

  const sections: Sections = {};
  for (const { section } of runs) {
    const texts = runs.map((run) => (run.section === section ? run.lines.join('\n').trim() : ''));
    const text = [...new Set(texts.filter(Boolean))].join('\n\n');
    if (text) sections[section] = text;
  }
  return sections;
}
