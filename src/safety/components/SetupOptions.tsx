import { useMe } from "@/hooks/useMe";
import { useAskForLocation } from "@/map/hooks/useLocate";
import type { SetupControl } from "@/safety/setupForm";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import TextField from "@/ui/TextField";
import ToggleRow from "@/ui/ToggleRow";
import { NOTE_MAX_LENGTH } from "@domain/safety/schemas";
import { router } from "expo-router";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

function useToggle(control: SetupControl, name: "shareLocation" | "includeBloodType" | "announceStart") {
  const { value, onChange } = useController({ control, name }).field;
  return { value: value === true, onChange };
}

export default function SetupOptions({ control }: { control: SetupControl }) {
  const { t } = useTranslation("safety");
  const { bloodType } = useMe();
  const askForLocation = useAskForLocation();
  const sharing = useToggle(control, "shareLocation");
  const blood = useToggle(control, "includeBloodType");
  const announcing = useToggle(control, "announceStart");

  // The question comes now, so that it never stands between the diver and Start.
  const share = (on: boolean) => {
    sharing.onChange(on);
    if (on) void askForLocation();
  };

  return (
    <Section title={t("setup.forContacts")} gap={10}>
      <TextField
        control={control}
        name="note"
        multiline
        label={t("note")}
        placeholder={t("setup.noteExample")}
        hint={t("setup.noteHint", { limit: NOTE_MAX_LENGTH })}
      />
      <View>
        <ToggleRow
          icon="locate"
          title={t("setup.share")}
          detail={t("setup.shareHint")}
          {...sharing}
          onChange={share}
        />
        <ToggleRow
          icon="blood"
          title={t("setup.blood")}
          detail={bloodType ? t("setup.bloodHint", { bloodType }) : t("setup.noBloodType")}
          {...blood}
        />
        {blood.value && !bloodType && (
          <Row
            icon="edit"
            tone="caution"
            title={t("setup.addBloodType")}
            onPress={() => router.push("/profile/edit")}
          />
        )}
        <ToggleRow icon="bell" title={t("setup.announce")} detail={t("setup.announceHint")} {...announcing} />
        <Row
          icon="lifebuoy"
          title={t("rescue.title")}
          detail={t("rescue.summary")}
          onPress={() => router.push("/rescue-details")}
        />
      </View>
    </Section>
  );
}
