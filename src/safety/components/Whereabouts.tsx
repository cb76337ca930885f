import { useFormats } from "@/hooks/useFormats";
import MapView from "@/map/components/MapView";
import { useDistanceText } from "@/map/hooks/useDistanceText";
import PositionPanel, { type NamedPin } from "@/safety/components/PositionPanel";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { plannedPinOf } from "@/safety/sessionFacts";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import type { LatLng } from "@domain/coordinates";
import type { DiveAlert, PhoneFix } from "@domain/safety/session";
import { getDistance } from "geolib";
import { useTranslation } from "react-i18next";

function FixQuality({ fix, planned }: { fix: PhoneFix; planned: LatLng | null }) {
  const { t } = useTranslation("safety", { keyPrefix: "where" });
  const { ago } = useFormats();
  const distanceText = useDistanceText();
  const facts = [
    ago(fix.at, useServerNow("second")),
    fix.accuracyM !== null && t("accuracy", { distance: distanceText(fix.accuracyM) }),
    planned && t("fromPin", { distance: distanceText(getDistance(planned, fix)) }),
  ];
  return (
    <>
      <Text variant="label">{facts.filter(Boolean).join(" · ")}</Text>
      <Text variant="small" color="muted">
        {t("phoneIsNotDiver")}
      </Text>
    </>
  );
}

/** The planned pin and the phone's last fix, kept apart: the phone may be lying in the car. */
export default function Whereabouts({ session }: { session: DiveAlert }) {
  const { t } = useTranslation("safety", { keyPrefix: "where" });
  const { locationText, lastFix, track } = session;
  const spot = plannedPinOf(session);
  const planned: NamedPin | null = spot && {
    ...spot,
    id: "planned",
    label: t("planned"),
    icon: "flag",
    tone: "action",
  };
  const phone: NamedPin | null = lastFix && {
    ...lastFix,
    id: "phone",
    label: t("phone"),
    icon: "device",
    tone: "caution",
  };
  const pins = [planned, phone].filter((pin) => pin !== null);

  return (
    <Section title={t("title")} gap={10}>
      <Text selectable>{locationText ?? t("hidden")}</Text>
      {pins.length > 0 && <MapView interactive label={t("map")} pins={pins} track={track} />}
      {pins.length === 0 && locationText !== null && <Text color="muted">{t("noPosition")}</Text>}
      {planned && <PositionPanel pin={planned} />}
      {phone && lastFix && (
        <PositionPanel pin={phone}>
          <FixQuality fix={lastFix} planned={spot} />
        </PositionPanel>
      )}
    </Section>
  );
}
