import {
  problemText,
  REFUSALS,
  type FieldProblems,
  type RefusalBody,
  type RefusalCode,
} from '@breakfast/contract';

interface RefusalDetails {
  message?: string;
  problems?: FieldProblems;
  retryAfterSeconds?: number;
}

/** Thrown to say no. Inside a write it also undoes everything that the write did. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(details.message ?? REFUSALS[code][1]);
  }

  get status(): number {
    return REFUSALS[this.code][0];
  }

  get body(): RefusalBody {
    const { problems, retryAfterSeconds } = this.details;
    const fields = this.code === 'invalid' ? fieldTexts(problems ?? {}) : undefined;
    return { error: this.code, message: this.message, fields, problems, retryAfterSeconds };
  }
}

function fieldTexts(problems: FieldProblems): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, problem]) => [field, problemText(problem)]),
  );
}

export function invalid(problems: FieldProblems): Refusal {
  const faults = Object.entries(fieldTexts(problems)).map(([field, text]) => `${field}: ${text}.`);
  return new Refusal('invalid', { problems, message: `Check ${faults.join(' Check ')}` });
}

export function unavailable(): Refusal {
  return new Refusal('unavailable', { retryAfterSeconds: 2 });
}

export function slowDown(waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const [count, unit] = seconds < 60 ? [seconds, 'second'] : [Math.ceil(seconds / 60), 'minute'];
  const message = `Too many tries. Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`;
  return new Refusal('slow_down', { message, retryAfterSeconds: seconds });
}
