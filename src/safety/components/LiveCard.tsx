export default function LiveCard(_props: { onSafeDiveTab: boolean }) {
  return null;
}
