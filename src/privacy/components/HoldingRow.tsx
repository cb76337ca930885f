import HoldingFacts from "@/privacy/components/HoldingFacts";
import type { Holding } from "@/privacy/holdings";
import Row from "@/ui/Row";
import Sheet from "@/ui/Sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

type Props = Pick<Holding, "kind" | "icon"> & { amount: string };

export default function HoldingRow({ kind, icon, amount }: Props) {
  const { t } = useTranslation("privacy");
  const [explained, setExplained] = useState(false);
  const title = t(`holdings.${kind}.title`);
  return (
    <>
      <Row icon={icon} title={title} detail={amount} onPress={() => setExplained(true)} />
      <Sheet title={title} visible={explained} onClose={() => setExplained(false)}>
        <HoldingFacts kind={kind} />
      </Sheet>
    </>
  );
}
