import { buzz } from "@/device/haptics";
import { usePagedApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import PinField from "@/map/components/PinField";
import RecentSessions from "@/safety/components/RecentSessions";
import SetupContacts from "@/safety/components/SetupContacts";
import SetupIntro from "@/safety/components/SetupIntro";
import SetupOptions from "@/safety/components/SetupOptions";
import SetupTimes from "@/safety/components/SetupTimes";
import StartFooter from "@/safety/components/StartFooter";
import UnconfirmedStart from "@/safety/components/UnconfirmedStart";
import { refreshSafety } from "@/safety/hooks/useStatusUpkeep";
import { useTimer } from "@/safety/hooks/useTimer";
import { planOf } from "@/safety/plannedTimes";
import { serverNow } from "@/safety/serverClock";
import { BLANK_SETUP, setupFields, setupLike } from "@/safety/setupForm";
import { startTimer } from "@/safety/timerActions";
import type { Due } from "@/safety/timerStore";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Section from "@/ui/Section";
import TextField from "@/ui/TextField";
import { safetyApi } from "@domain/safety/api";
import { randomUUID } from "expo-crypto";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function SessionSetup({ onStop }: { onStop: (start: Due) => void }) {
  const { t } = useTranslation("safety", { keyPrefix: "setup" });
  const { memberId, unconfirmed } = useTimer();
  const past = usePagedApi(safetyApi.pastSessions, { query: {} }).data?.pages[0]?.items ?? [];
  const [last] = past;
  useRefreshOnReturn(safetyApi.status, safetyApi.contacts);

  const { form, control, submit, busy, failure } = useSchemaForm({
    schema: setupFields,
    defaults: BLANK_SETUP,
    async save({ times, pin, ...fields }) {
      await startTimer(memberId, { id: randomUUID(), ...planOf(times, serverNow()), ...pin, ...fields });
      buzz("done");
    },
  });
  const { value: times, onChange: setTimes } = useController({ control, name: "times" }).field;
  const { value: pin, onChange: setPin } = useController({ control, name: "pin" }).field;
  const sameAsLast = last && (
    <Button
      look="plain"
      size="small"
      icon="history"
      label={t("sameAsLast")}
      onPress={() => form.reset(setupLike(last))}
    />
  );

  return (
    <>
      <Body onRefresh={refreshSafety}>
        <SetupIntro />
        <Section title={t("where")} action={sameAsLast} gap={8}>
          <TextField
            control={control}
            name="locationText"
            label={t("place")}
            placeholder={t("placeExample")}
          />
          <PinField value={pin} onChange={setPin} />
        </Section>
        <SetupTimes times={times} onChange={setTimes} />
        <SetupContacts />
        <SetupOptions control={control} />
        <RecentSessions sessions={past} />
      </Body>
      {unconfirmed ? (
        <UnconfirmedStart start={unconfirmed} onStop={() => onStop(unconfirmed)} />
      ) : (
        <StartFooter times={times} busy={busy} failure={failure} onStart={submit} />
      )}
    </>
  );
}
