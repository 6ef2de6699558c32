import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

/** iOS does not always report a dead page, so this much silence counts as one. */
export const SILENCE_MS = 20_000;
const TRIES = 3;

const reply = z.object({
  id: z.number(),
  value: z.unknown().optional(),
  error: z.string().optional(),
});

interface Call {
  expression: string;
  triesLeft: number;
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/**
 * Runs expressions in a web page whose process the system may kill at any time.
 * Unanswered ones run again in a fresh page, so they must be safe to repeat.
 */
export class PageRunner {
  /** Each number wants a new page. After an idle one has died, none is wanted until the next call. */
  readonly wantedPage = createStore<number | null>(() => 0);
  private readonly calls = new Map<number, Call>();
  private lastId = 0;
  private lastPage = 0;
  private inject?: (script: string) => void;
  private silence?: ReturnType<typeof setTimeout>;

  /** Resolves to the expression's value, awaited and passed through JSON. */
  run(expression: string): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const id = ++this.lastId;
      this.calls.set(id, { expression, triesLeft: TRIES, resolve, reject });
      if (this.calls.size === 1) this.awaitReply();
      if (this.wantedPage.getState() === null) this.wantedPage.setState(++this.lastPage);
      this.inject?.(scriptFor(id, expression));
    });
  }

  pageLoaded(inject: (script: string) => void): void {
    this.inject = inject;
    this.awaitReply();
    for (const [id, call] of this.calls) inject(scriptFor(id, call.expression));
  }

  pageReplied(message: string): void {
    const { id, value, error } = reply.parse(JSON.parse(message));
    const call = this.calls.get(id);
    this.calls.delete(id);
    this.awaitReply();
    if (error === undefined) call?.resolve(value);
    else call?.reject(new Error(error));
  }

  pageDied(): void {
    this.inject = undefined;
    for (const [id, call] of this.calls) {
      if (--call.triesLeft > 0) continue;
      this.calls.delete(id);
      call.reject(new Error('The hidden page keeps stopping.'));
    }
    this.awaitReply();
    this.wantedPage.setState(this.calls.size > 0 ? ++this.lastPage : null);
  }

  private awaitReply(): void {
    clearTimeout(this.silence);
    if (this.calls.size > 0) this.silence = setTimeout(() => this.pageDied(), SILENCE_MS);
  }
}

/** Ends in `true` because iOS reports a script whose value is a promise as failed. */
function scriptFor(id: number, expression: string): string {
  return `Promise.resolve()
    .then(() => ${expression})
    .then((value) => ({ id: ${id}, value }), (error) => ({ id: ${id}, error: String(error) }))
    .then((reply) => ReactNativeWebView.postMessage(JSON.stringify(reply)));
  true;`;
}
