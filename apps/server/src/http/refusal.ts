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
    const { problems } = this.details;
    const fields = this.code === 'invalid' ? fieldTexts(problems ?? {}) : undefined;
    return { error: this.code, message: this.message, fields, problems };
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
