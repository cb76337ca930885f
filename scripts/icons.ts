// Draws the icons and the splash image in assets/images from the brand's mark.
import { MARK_BUBBLES, SEA_GRADIENT } from "@/ui/brand";
import sharp from "sharp";

const bubbles = MARK_BUBBLES.map(
  ({ cx, cy, r, strokeWidth }) => `<circle cx="${cx}" cy="${cy}" r="${r}" stroke-width="${strokeWidth}"/>`,
).join("");

function sea(cornerRadius: number): string {
  const [deep, shallow] = SEA_GRADIENT;
  return `<linearGradient id="sea" x1="0" y1="1" x2="0.6" y2="0">
      <stop stop-color="${deep}"/><stop offset="1" stop-color="${shallow}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#sea)"/>`;
}

async function draw(name: string, pixels: number, markScale: number, ground = ""): Promise<void> {
  const inset = 50 * (1 - markScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(${inset} ${inset}) scale(${markScale})" fill="none" stroke="#fff">${bubbles}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`assets/images/${name}.png`);
}

await draw("icon", 1024, 0.66, sea(0));
await draw("favicon", 96, 0.76, sea(22));
await draw("adaptive-icon", 1024, 0.5);
await draw("splash", 512, 0.8);
await draw("notification-icon", 96, 0.9);
