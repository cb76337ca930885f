import { ApiError } from "@/api/ApiError";
import { useTranslation } from "react-i18next";

/** Puts failures into words. A feature translates its own codes under `errors` and `fieldErrors` in its strings. */
export function useErrorText() {
  const { t, i18n } = useTranslation();
  const anywhere = (key: string, defaultValue: string, limit?: number) =>
    t(key, { ns: i18n.options.ns as never, defaultValue, limit }) as string;

  return {
    ofFailure: (error: unknown) =>
      anywhere(`errors.${error instanceof ApiError ? error.code : "unknown"}`, t("errors.unknown")),

    /** Takes a field's code with its limit, such as "too_short:5". */
    ofField(fieldError: string) {
      const [code, limit] = fieldError.split(":");
      return anywhere(
        `fieldErrors.${code}`,
        anywhere(`errors.${code}`, t("fieldErrors.invalid")),
        Number(limit),
      );
    },
  };
}
