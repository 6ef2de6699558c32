import type { Expr, Relation } from './math/expr';
import type { Text } from './math/text';
import type { Method, Task } from './task';

/** One idea on the board: a sentence, then what the math becomes. */
export interface Move {
  say: Text;
  to: Expr;
  /** Working that is shown on the way to `to`. */
  via?: Expr[];
  /** Side calculations, each true in itself. */
  aside?: Relation[];
  /** Leaves `to` unwritten, as when the step is about one equation of a system. */
  quiet?: boolean;
  /** The one case of the line that `via` continues. */
  inCase?: Expr;
  /**
   * Unless this says otherwise, `to` must be equal to the line before or have the same solutions.
   * A line that `starts afresh` is vouched for by the final proof alone.
   */
  effect?: 'may add solutions' | 'drops solutions' | 'starts afresh';
  /** What must hold for the step, such as `x ≠ 1`. It is repeated beside the answer. */
  conditions?: Expr[];
  /** The answer's TeX, where the question wants it in a form that is not a line of working. */
  answer?: string;
  /** Nothing follows this step. */
  last?: boolean;
  method?: Method;
  gist?: string | Text;
  hint?: string | Text;
}

export interface Step extends Move {
  rule: Rule;
  gist: string | Text;
}

export interface Scene {
  task: Task;
  /** What the node stands in; nothing if it is the whole line. */
  parent?: Expr;
  /** The steps so far. */
  steps: readonly Step[];
  /** Simplifies an expression without showing how. */
  settle: (expr: Expr) => Expr;
  /** Solves an equation or inequality on the side. */
  solve: (start: Expr, unknown: string) => Working;
}

export interface Working {
  steps: Step[];
  end: Expr;
}

export interface Rule {
  /** A few words in the imperative, of which the concise answer is made. */
  gist: string;
  /** Names the idea when this is the first step. It holds no number from the working. */
  hint?: string;
  /** The sentence goes on to list each small calculation, where the line holds more than that. */
  itemised?: boolean;
  /** A concise answer leaves the rule out when it has much else to tell. */
  routine?: boolean;
  /** Tidying that belongs to the same step. */
  then?: Rule[];
  /** Is offered the line, then its parts from the outside in. `leave` skips a node's parts too. */
  apply: (node: Expr, scene: Scene) => Move | Move[] | 'leave' | null;
}
