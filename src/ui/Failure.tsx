import { wasRefused } from "@/api/ApiError";
import { useErrorText } from "@/hooks/useErrorText";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { useTranslation } from "react-i18next";

/** Says why a save failed, and offers another try where one could work. Shows nothing without an error. */
export default function Failure({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Callout tone="caution" text={errorText.ofFailure(error)} announce reveal>
      {onRetry && !wasRefused(error) && (
        <Button label={t("retry")} icon="retry" size="small" tone="caution" onPress={onRetry} />
      )}
    </Callout>
  );
}
