import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { safetyApi } from "@domain/safety/api";
import { rescueDetails, type RescueDetails } from "@domain/safety/schemas";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

function RescueFields({ saved }: { saved: RescueDetails }) {
  const { t } = useTranslation(["safety", "ui"]);
  const { control, submit, busy, failure } = useSchemaForm({
    schema: rescueDetails,
    defaults: saved,
    async save(body): Promise<void> {
      await call(safetyApi.saveRescueDetails, { body });
      toast(t("ui:saved"));
      leave();
    },
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);

  return (
    <>
      <Body>
        <Callout icon="lock" text={t("rescue.intro")} />
        <TextField
          control={control}
          name="fullName"
          autoComplete="name"
          autoCapitalize="words"
          label={t("rescue.fullName")}
          hint={t("rescue.fullNameHint")}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t("rescue.phone")}
          hint={t("rescue.phoneHint")}
        />
        <TextField
          control={control}
          name="lookFor"
          multiline
          label={t("rescue.lookFor")}
          hint={t("rescue.lookForHint")}
        />
      </Body>
      <Footer>
        <Failure error={failure} />
        <Button label={t("ui:save")} busy={busy} onPress={submit} />
      </Footer>
    </>
  );
}

export default function RescueDetailsForm() {
  // A cached copy would fill the form with what was there before the last save.
  const details = useApi(safetyApi.rescueDetails, {}, { gcTime: 0 });
  return <Loaded query={details}>{(saved) => <RescueFields saved={saved} />}</Loaded>;
}
