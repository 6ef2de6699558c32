export interface Formula {
  tex: string;
  /** On a line of its own, rather than within a sentence. */
  display: boolean;
}

/** A part of a formula after which a line may break. Lengths are in em. */
export interface FormulaPiece {
  /** Drawn in `currentColor`, in `UNITS_PER_EM`, from the left end of its baseline. */
  svg: string;
  width: number;
  height: number;
  /** How far it reaches below the baseline. */
  depth: number;
  gapBefore: number;
  /** It begins inside brackets, which is a poor place for a break. */
  inBrackets: boolean;
}

export interface TypesetFormula {
  pieces: FormulaPiece[];
  /** What a screen reader says. */
  spoken: string;
}

export interface Typesetter {
  /** One result for each formula: null where its TeX is invalid. */
  typeset(formulas: readonly Formula[]): Promise<(TypesetFormula | null)[]>;
}

export const UNITS_PER_EM = 1000;

/** Longer TeX is shown as its source. A page of working is about half of this. */
export const MAX_FORMULA_LENGTH = 5000;
