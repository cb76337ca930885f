import which from "which";

/** How tests and benchmarks launch the machine's own Chromium. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: ["--disable-quic", "--font-render-hinting=none", "--use-fake-device-for-media-stream"],
  };
}
