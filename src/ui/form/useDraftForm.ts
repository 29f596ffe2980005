import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type DraftForm<Draft extends FieldValues, Values> = UseFormReturn<Draft, unknown, Values>;

/**
 * A form that `schema` turns from a draft into values. An error appears on blur or on submission,
 * never in the middle of a number, and clears as soon as any edit resolves it.
 */
export function useDraftForm<Draft extends FieldValues, Values>(
  schema: z.ZodType<Values, Draft>,
  initialDraft: Draft,
): DraftForm<Draft, Values> {
  const form = useForm<Draft, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initialDraft as DefaultValues<Draft>,
    mode: 'onBlur',
    reValidateMode: 'onBlur',
    shouldFocusError: false,
  });

  const { subscribe, trigger, getFieldState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const names = Object.keys(values) as FieldPath<Draft>[];
          const invalidNames = names.filter((name) => getFieldState(name).invalid);
          if (invalidNames.length > 0) void trigger(invalidNames);
        },
      }),
    [subscribe, trigger, getFieldState],
  );
  return form;
}
