import EntryFrame from "@/admin/components/EntryFrame";
import { useEntryForm } from "@/admin/hooks/useEntryForm";
import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import Loaded from "@/ui/Loaded";
import TextField from "@/ui/TextField";
import { adminApi } from "@domain/admin/api";
import { rankFields } from "@domain/admin/schemas";
import { readDecimal } from "@domain/decimal";
import { pointsApi } from "@domain/points/api";
import type { Rank } from "@domain/points/ranks";
import { z } from "@domain/schema";
import { useTranslation } from "react-i18next";

const THOUSANDS_SEPARATOR = /[., ](?=\d{3}(\D|$))/g;

/** The list writes 2000 as "2,000" or "2.000", so an admin may type it that way. */
const typedCount = z
  .string()
  .transform((typed) => readDecimal(typed.replace(THOUSANDS_SEPARATOR, "")) ?? NaN);

const typedRank = rankFields.extend({
  minPoints: typedCount.pipe(rankFields.shape.minPoints),
  invitesPerMonth: typedCount.pipe(rankFields.shape.invitesPerMonth),
});

function RankForm({ rank }: { rank?: Rank }) {
  const { t } = useTranslation(["admin", "moderation", "ui"]);
  const { control, remove, ...saving } = useEntryForm({
    schema: typedRank,
    defaults: {
      nameTr: rank?.nameTr ?? "",
      name: rank?.name ?? "",
      minPoints: String(rank?.minPoints ?? ""),
      invitesPerMonth: String(rank?.invitesPerMonth ?? 0),
    },
    fieldOf: { rank_points_taken: "minPoints", first_rank_needed: "minPoints" },
    save: (body) =>
      rank ? call(adminApi.changeRank, { params: { id: rank.id }, body }) : call(adminApi.addRank, { body }),
  });
  const removeRank = ({ id }: Rank) =>
    remove(
      { title: t("ranks.removeQuestion"), text: t("ranks.removeText"), confirm: t("ui:remove") },
      () => call(adminApi.removeRank, { params: { id } }),
      t("moderation:did.rank.remove"),
    );

  return (
    <EntryFrame
      saving={saving}
      removal={rank?.minPoints ? { label: t("ranks.remove"), onPress: () => removeRank(rank) } : undefined}
    >
      <TextField control={control} name="nameTr" label={t("nameTr")} />
      <TextField control={control} name="name" label={t("nameEn")} />
      <TextField
        control={control}
        name="minPoints"
        kind="whole"
        label={t("ranks.minPoints")}
        hint={t("ranks.lead")}
      />
      <TextField control={control} name="invitesPerMonth" kind="whole" label={t("ranks.invitesPerMonth")} />
    </EntryFrame>
  );
}

/** An id that no rank has, such as "new", adds one. */
export default function RankEditor({ id }: { id: string }) {
  const query = useApi(pointsApi.ranks, {});
  return (
    <Loaded query={query}>
      {({ items }) => <RankForm rank={items.find((rank) => rank.id === Number(id))} />}
    </Loaded>
  );
}
