import type { RefusalCode } from '@breakfast/contract';
import { check } from '@breakfast/contract/schemas';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type * as z from 'zod';
import { ApiError } from './api/api-error';
import { tellErrorsShown } from './errors-shown';
import { failureText, problemTexts } from './i18n/failure-text';
import { useWrite, type WriteOptions, type WriteStatus } from './write';

type Name<Values> = keyof Values & string;
type TextName<Values> = {
  [Key in Name<Values>]: Values[Key] extends string ? Key : never;
}[Name<Values>];
type FieldErrors = Partial<Record<string, string>>;

interface FormOptions<Values, Schema extends z.ZodType, Answer> extends WriteOptions<
  z.output<Schema>,
  Answer
> {
  /** The contract's schema for the request, whose field names the values share. */
  schema: Schema;
  initial: Values;
  /** What was typed earlier, and is not saved yet. */
  resumed?: Values;
  /** Turns what was typed into the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** Refusals that belong under one field. */
  refusalFields?: Partial<Record<RefusalCode, Name<Values>>>;
}

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  ref: (input: TextInput | null) => void;
}

export interface Form<Values> extends WriteStatus {
  values: Values;
  errors: Partial<Record<Name<Values>, string>>;
  /** Whether anything differs from what was last saved. */
  isDirty: boolean;
  /** Does nothing during a save, which would leave the change out and then count it as saved. */
  change: (changes: Partial<Values>) => void;
  /** Props for a TextField. */
  field: (name: TextName<Values>) => FieldProps;
  /** Checks some fields, such as one step's, or all of them, and shows what is wrong. */
  validate: (names?: Name<Values>[]) => boolean;
  focus: (name: Name<Values>) => void;
  submit: () => void;
  reset: (values?: Values) => void;
}

export function useForm<Values extends object, Schema extends z.ZodType, Answer>({
  schema,
  initial,
  resumed = initial,
  toInput = (values) => values,
  refusalFields = {},
  ...options
}: FormOptions<Values, Schema, Answer>): Form<Values> {
  const [values, setValues] = useState(resumed);
  const [savedValues, setSavedValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors>({});
  const inputs = useRef(new Map<string, TextInput | null>());
  const isSaving = useRef(false);

  function focus(name: string): void {
    inputs.current.get(name)?.focus();
  }

  function show(found: FieldErrors): void {
    setErrors(found);
    const first = Object.keys(values).find((name) => found[name]);
    if (first) focus(first);
    tellErrorsShown();
  }

  function fieldErrorsOf(error: Error | null): FieldErrors {
    if (!(error instanceof ApiError) || !error.code) return {};
    const name = refusalFields[error.code];
    return name
      ? { [name]: failureText(error, options.refusalTexts) }
      : problemTexts(error.problems);
  }

  const write = useWrite<z.output<Schema>, Answer>({
    ...options,
    send: async (input) => {
      isSaving.current = true;
      try {
        return await options.send(input);
      } finally {
        isSaving.current = false;
      }
    },
    onSuccess: (answer, input) => {
      setSavedValues(values);
      options.onSuccess?.(answer, input);
    },
    onError: (error, input) => {
      show(fieldErrorsOf(error));
      options.onError?.(error, input);
    },
  });

  function change(changes: Partial<Values>): void {
    if (isSaving.current) return;
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
    write.clearError();
  }

  function validate(names?: string[]): boolean {
    const checked = check(schema, toInput(values));
    const found = Object.entries(checked.ok ? {} : problemTexts(checked.problems)).filter(
      ([name]) => !names || names.includes(name),
    );
    show(Object.fromEntries(found));
    return found.length === 0;
  }

  // A problem with no field of its own is shown by the button, so that none goes unseen.
  const unplaced = Object.entries(errors).find(([name]) => !(name in values))?.[1];
  const isPlaced = Object.keys(fieldErrorsOf(write.error)).length > 0;

  return {
    values,
    errors,
    isDirty: JSON.stringify(values) !== JSON.stringify(savedValues),
    isPending: write.isPending,
    isOffline: write.isOffline,
    failure: unplaced ?? (isPlaced ? null : write.failure),
    change,
    validate,
    focus,
    field: (name) => ({
      value: String(values[name]),
      onChangeText: (text) => change({ [name]: text } as Partial<Values>),
      error: errors[name],
      ref: (input) => void inputs.current.set(name, input),
    }),
    submit: () => {
      const checked = check(schema, toInput(values));
      show(checked.ok ? {} : problemTexts(checked.problems));
      if (checked.ok && !write.isOffline) write.run(checked.value);
    },
    reset: (fresh = initial) => {
      setValues(fresh);
      setSavedValues(fresh);
      setErrors({});
      write.clearError();
    },
  };
}
