import Standing from "@/points/components/Standing";
import Page from "@/ui/Page";
import Sea from "@/ui/Sea";

export default function HomeRoute() {
  return (
    <Page tab title="Nefes">
      <Sea style={{ padding: 16 }}>
        <Standing />
      </Sea>
    </Page>
  );
}
