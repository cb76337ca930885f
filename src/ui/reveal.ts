import { createContext, use, useEffect, useEffectEvent, useRef, type RefObject } from "react";
import type { HostInstance, ScrollView, View } from "react-native";

const MARGIN = 12;

/** Scrolls the surrounding `Body`, if there is one, just far enough to show a view. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

function edgesOf(view: Pick<HostInstance, "measureInWindow">): Promise<{ top: number; bottom: number }> {
  return new Promise((answer) =>
    view.measureInWindow((_x, top, _width, height) => answer({ top, bottom: top + height })),
  );
}

async function scrollToShow(view: View, scroller: ScrollView | null, content: View | null): Promise<void> {
  const frame = scroller?.getNativeScrollRef();
  if (!scroller || !frame || !content) return;
  const [wanted, visible, all] = await Promise.all([edgesOf(view), edgesOf(frame), edgesOf(content)]);
  const shift = Math.max(
    wanted.bottom + MARGIN - visible.bottom,
    Math.min(0, wanted.top - MARGIN - visible.top),
  );
  if (shift !== 0) scroller.scrollTo({ y: visible.top - all.top + shift, animated: false });
}

/** The scrolling side. Of several views that ask in one render, the first is shown. */
export function useRevealingScroll(given?: RefObject<ScrollView | null>) {
  const own = useRef<ScrollView>(null);
  const scroller = given ?? own;
  const content = useRef<View>(null);
  const taken = useRef(false);

  function reveal(view: View): void {
    if (taken.current) return;
    taken.current = true;
    queueMicrotask(() => (taken.current = false));
    void scrollToShow(view, scroller.current, content.current);
  }

  return { scroller, content, reveal };
}

/** Gives a ref whose view is scrolled into sight whenever `reason` appears or changes. */
export function useRevealedBy(reason: string | undefined) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const show = useEffectEvent(() => view.current && reveal?.(view.current));
  useEffect(() => {
    if (reason) show();
  }, [reason]);
  return view;
}
