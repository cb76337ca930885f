import Head from "expo-router/head";

/** Names the browser's tab while its screen is in front. */
export default function TabTitle({ screen }: { screen?: string }) {
  return (
    <Head>
      <title>{screen ? `${screen} · Nefes` : "Nefes"}</title>
    </Head>
  );
}
