import { useFormats } from "@/hooks/useFormats";

/** 350 m, 1.2 km */
export function useDistanceText(): (metres: number) => string {
  const { number } = useFormats();
  return (metres) =>
    Math.round(metres) < 1000
      ? `${number(Math.round(metres))} m`
      : `${number(Math.round(metres / 100) / 10)} km`;
}
