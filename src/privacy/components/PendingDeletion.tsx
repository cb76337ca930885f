export default function PendingDeletion() {
  return null;
}
