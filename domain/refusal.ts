import type { DateProblem } from './date-rules';

/** An action that the log's rules forbid. Nothing was written. */
export class Refusal extends Error {
  constructor(readonly reason: DateProblem | 'dayHasEntries' | 'gone') {
    super(reason);
  }
}
