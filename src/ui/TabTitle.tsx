/** Names the browser's tab. A phone has none. */
export default function TabTitle(_props: { screen?: string }) {
  return null;
}
