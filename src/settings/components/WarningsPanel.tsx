import SafetyWarnings from "@/account/components/SafetyWarnings";
import Body from "@/ui/Body";
import SeaPanel from "@/ui/SeaPanel";

export default function WarningsPanel() {
  return (
    <Body>
      <SeaPanel>
        <SafetyWarnings />
      </SeaPanel>
    </Body>
  );
}
