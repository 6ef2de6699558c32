import { typedText } from '@sqo/domain/fields';
import { ExplanationFailure, type FailureReason } from './failures';
import { SYSTEM, WRITING, type Prompt } from './prompts';
import { isLooping } from './repetition';
import type { Message, Reply, Runner } from './runner';

/** It only ever grows, so that the runner reads the photo and each turn once. */
export interface Conversation {
  /** The model's whole reply. One that is broken is asked for once more, and then fails. */
  ask(prompt: Prompt): Promise<string>;
  /** The name of the model that has replied. */
  model(): string;
}

const storable = typedText(Infinity);
const REFUSAL =
  /^(?:(?:I['’]m |I am )?sorry,? (?:but )?)?I(?: can['’]t| cannot| won['’]t|(?: am|['’]m) (?:unable|not able) to) (?:help|assist|answer|solve|provide|do) /i;

const FAULTS: Record<Reply['ending'], FailureReason | null> = {
  complete: null,
  cut_off: 'cut_off',
  refused: 'refused',
  abandoned: 'repetition',
};

export function userMessage(parts: Prompt['parts']): Message {
  const present = parts.filter((part) => part !== null);
  if (present.every((part) => typeof part === 'string')) {
    return { role: 'user', content: present.join('\n\n') };
  }
  const content = present.map((part) =>
    typeof part === 'string'
      ? ({ type: 'text', text: part } as const)
      : ({
          type: 'image_url',
          image_url: { url: `data:image/jpeg;base64,${part.toString('base64')}` },
        } as const),
  );
  return { role: 'user', content };
}

/** Some chat templates open the thinking themselves, so that only its end tag arrives. */
export function withoutThinking(text: string): string {
  return storable.parse(text.replace(/^.*<\/think>/s, '').replace(/<think>.*/s, ''));
}

export function startConversation(runner: Runner, signal: AbortSignal): Conversation {
  let history: Message[] = [{ role: 'system', content: SYSTEM }];
  let model = '';

  async function ask(prompt: Prompt, isRetry = false): Promise<string> {
    const { parts, ...options } = prompt;
    const messages = [...history, userMessage(parts)];
    const reply = await runner.complete({ ...options, messages, abandonIf: isLooping }, signal);
    const text = withoutThinking(reply.text);
    const fault = FAULTS[reply.ending] ?? (!text ? 'empty' : REFUSAL.test(text) && 'refused');
    if (fault && isRetry) throw new ExplanationFailure(fault);
    // At temperature 0 it would break in the same way again.
    if (fault) return ask({ ...prompt, sampling: WRITING }, true);
    history = [...messages, { role: 'assistant', content: text }];
    model = reply.model;
    return text;
  }

  return { ask: (prompt) => ask(prompt), model: () => model };
}
