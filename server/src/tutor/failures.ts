/** Each reason for which an explanation can fail, with what the student is told. */
export const FAILURE_MESSAGES = {
  no_question: 'No question was found. Crop the photo to the question, or type it.',
  several_exercises:
    'The photo shows several exercises. Crop it to one, or type which one you mean.',
  photo_missing: "The server can't find this question's photo. Capture it again.",
  too_long: 'The question and its notes are too long for the AI. Crop or shorten them.',
  no_model:
    'This server has no AI model, so it can only solve typed algebra. Type the exercise in full.',
  no_vision: "This server's AI model can't read photos. Type the question instead.",
  unreachable: "The AI can't be reached right now. Try again in a moment.",
  busy: 'The AI is busy. Try again in a moment.',
  runner_error: 'The AI ran into an error. Try again.',
  refused: 'The AI declined to answer this question.',
  empty: 'The AI gave no complete answer. Try again.',
  cut_off: "The AI's answer ran too long and was cut off. Try again, or ask for one part.",
  repetition: 'The AI got stuck repeating itself. Try again.',
  mismatch: "The AI's working had a mistake that it could not fix, so it isn't shown. Try again.",
  hint_spoils: 'The AI could not write a hint without giving the answer away. Try again.',
  timeout: 'The AI took too long. Try again.',
  interrupted: 'The server was interrupted while explaining. Try again.',
  cancelled: 'Cancelled.',
} as const;

export type FailureReason = keyof typeof FAILURE_MESSAGES;

export class ExplanationFailure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options?: ErrorOptions) {
    super(FAILURE_MESSAGES[reason], options);
    this.reason = reason;
  }
}
