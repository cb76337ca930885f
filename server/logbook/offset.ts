/** 180 gives "+03:00". */
export function writeOffset(minutes: number): string {
  const size = Math.round(Math.abs(minutes));
  const parts = [Math.floor(size / 60), size % 60].map((part) => String(part).padStart(2, "0"));
  return (minutes < 0 ? "-" : "+") + parts.join(":");
}
