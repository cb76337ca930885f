import type { Touch } from "@/ui/GestureLayer";

export interface Size {
  width: number;
  height: number;
}

/** How much a photo is enlarged, and how far its centre lies from the frame's. */
export interface Zoom extends Touch {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const LARGEST_SCALE = 5;

/** Keeps the point under the fingers where it is. */
export function enlarge(zoom: Zoom, factor: number, around: Touch, frame: Size): Zoom {
  const scale = Math.min(LARGEST_SCALE, Math.max(1, zoom.scale * factor));
  const moved = (offset: number, focus: number) => focus + ((offset - focus) * scale) / zoom.scale;
  return {
    scale,
    x: moved(zoom.x, around.x - frame.width / 2),
    y: moved(zoom.y, around.y - frame.height / 2),
  };
}

/** Pulls the photo back until it leaves no more of the frame empty than it must. */
export function settle({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
  const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const held = (offset: number, side: keyof Size) => {
    const slack = Math.max(0, (photo[side] * shown - frame[side]) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  };
  return { scale, x: held(x, "width"), y: held(y, "height") };
}
