import { SchemeContext } from "@/ui/theme";
import { use } from "react";

const MAP_COLORS = {
  light: { sea: "#BFDFF0", shallows: "#D3EAF6", shore: "#7FAEC6", land: "#F6F3EA" },
  dark: { sea: "#08243A", shallows: "#0D3350", shore: "#4A7590", land: "#26333C" },
};

export function useMapColors() {
  return MAP_COLORS[use(SchemeContext)];
}
