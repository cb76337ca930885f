import { ApiError } from "@/api/ApiError";
import type { ErrorCode } from "@domain/errors";
import type { z } from "@domain/schema";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";

interface FormPlan<Typed extends FieldValues, Parsed, Result> {
  schema: z.ZodType<Parsed, Typed>;
  defaults: DefaultValues<NoInfer<Typed>>;
  save: (values: Parsed) => Promise<Result>;
  /** Refusals that belong beside a field, such as `{ username_taken: "username" }`. */
  fieldOf?: Partial<Record<ErrorCode, Path<NoInfer<Typed>>>>;
}

/** A form that is checked by the server's own schema. `failure` is whatever no field can show. */
export function useSchemaForm<Typed extends FieldValues, Parsed, Result>({
  schema,
  defaults,
  save,
  fieldOf = {},
}: FormPlan<Typed, Parsed, Result>) {
  const form = useForm<Typed, unknown, Parsed>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaults,
  });
  const submitting = useRef(false);

  function fieldErrorsIn(error: unknown): [Path<Typed>, string][] {
    if (!(error instanceof ApiError)) return [];
    const field = fieldOf[error.code as ErrorCode];
    if (field) return [[field, error.code]];
    return Object.entries(error.fields).filter(([path]) => path in defaults) as [Path<Typed>, string][];
  }

  const saving = useMutation({
    mutationFn: (values: Parsed) => save(values),
    onError: (error) =>
      fieldErrorsIn(error).forEach(([path, message]) =>
        form.setError(path, { message }, { shouldFocus: true }),
      ),
  });

  async function submit(): Promise<void> {
    // A second tap can come before the button has rendered as busy.
    if (submitting.current) return;
    submitting.current = true;
    await form
      .handleSubmit((values) => saving.mutateAsync(values).catch(() => undefined))()
      .finally(() => (submitting.current = false));
  }

  return {
    form,
    control: form.control,
    submit,
    busy: saving.isPending,
    saved: saving.isSuccess,
    failure: fieldErrorsIn(saving.error).length > 0 ? null : saving.error,
  };
}
