import CatchHints from "@/dives/components/CatchHints";
import ConflictChoice from "@/dives/components/ConflictChoice";
import DiveFigures from "@/dives/components/DiveFigures";
import DiveGallery from "@/dives/components/DiveGallery";
import DiveHero from "@/dives/components/DiveHero";
import FishMark from "@/dives/components/FishMark";
import RefusalNotice from "@/dives/components/RefusalNotice";
import { useDiveWords } from "@/dives/hooks/useDiveWords";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import ChartPosition from "@/map/components/ChartPosition";
import MapView from "@/map/components/MapView";
import Body from "@/ui/Body";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { pinOf } from "@domain/dives/schemas";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = {
  dive: LoggedDive;
  /** The chart of a dive that came from a watch. */
  profile?: ReactNode;
};

export default function DiveDetail({ dive, profile }: Props) {
  const { t } = useTranslation("dives");
  const words = useDiveWords();
  const { fields, conflict, refusal } = dive;
  const pin = pinOf(fields);

  return (
    <Body>
      {conflict && <ConflictChoice dive={dive} theirs={conflict.theirs?.fields} />}
      {refusal && <RefusalNotice diveId={fields.id} refusal={refusal} />}
      <DiveHero dive={dive} />
      <DiveFigures fields={fields} />
      {profile}
      {fields.catches.length > 0 && (
        <Section title={t("fields.catches")} gap={6}>
          {fields.catches.map((caught) => (
            <Fragment key={caught.id}>
              <Row
                leading={<FishMark species={caught.species} />}
                title={words.species(caught.species)}
                detail={words.size(caught) || undefined}
                value={<Text variant="heading">{`× ${caught.count}`}</Text>}
              />
              <CatchHints caught={caught} dive={fields} />
            </Fragment>
          ))}
        </Section>
      )}
      <DiveGallery dive={dive} />
      {fields.notes && (
        <Section title={t("fields.notes")}>
          <Text selectable>{fields.notes}</Text>
        </Section>
      )}
      {pin && (
        <Section title={t("fields.pin")} gap={8}>
          <MapView label={t("fields.pin")} pins={[{ ...pin, id: fields.id }]} />
          <ChartPosition variant="label" position={pin} />
        </Section>
      )}
      <Text variant="small" color="muted">
        {t("detail.private")}
      </Text>
    </Body>
  );
}
