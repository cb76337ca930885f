import SuspensionBanner from "@/account/components/SuspensionBanner";
import { call } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { useApi } from "@/hooks/useApi";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import AvatarField from "@/profile/components/AvatarField";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import CheckRow from "@/ui/CheckRow";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import SelectField from "@/ui/SelectField";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { accountApi } from "@domain/account/api";
import { BLOOD_TYPES, type Me } from "@domain/account/member";
import { profileChange } from "@domain/account/schemas";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** Waits for the server, since the device does not keep the blood type. */
export default function ProfileForm() {
  return <Loaded query={useApi(accountApi.me, {})}>{(me) => <ProfileFields me={me} />}</Loaded>;
}

function ProfileFields({ me }: { me: Me }) {
  const { t } = useTranslation(["profile", "ui"]);
  const suspended = me.suspendedUntil !== null;
  const { control, submit, busy, failure } = useSchemaForm({
    schema: profileChange,
    defaults: { bio: me.bio ?? "", bloodType: me.bloodType, healthConsent: me.bloodType !== null },
    async save(values): Promise<void> {
      await call(accountApi.changeMe, { body: { ...values, bio: suspended ? undefined : values.bio } });
      await refresh(accountApi.me);
      toast(t("ui:saved"));
      leave();
    },
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const bloodType = useController({ control, name: "bloodType" }).field;
  const consent = useController({ control, name: "healthConsent" });
  const bloodTypes = [
    { value: null, label: t("edit.notStated") },
    ...BLOOD_TYPES.map((value) => ({ value, label: value })),
  ];

  return (
    <>
      <Body>
        <SuspensionBanner />
        <AvatarField />
        <TextField
          control={control}
          name="bio"
          label={t("edit.bio")}
          hint={t("edit.bioHint")}
          multiline
          readOnly={suspended}
        />
        <SelectField
          label={t("edit.bloodType")}
          hint={t("edit.bloodHint")}
          choices={bloodTypes}
          value={bloodType.value ?? null}
          onChange={bloodType.onChange}
        />
        {bloodType.value && (
          <CheckRow
            label={t("edit.healthConsent")}
            value={consent.field.value ?? false}
            onChange={consent.field.onChange}
            error={consent.fieldState.error?.message}
          />
        )}
      </Body>
      <Footer>
        <Failure error={failure} />
        <Button label={t("ui:save")} busy={busy} onPress={submit} />
      </Footer>
    </>
  );
}
