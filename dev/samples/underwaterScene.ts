const WIDTH = 1200;
const HEIGHT = 900;

/** From the surface to the deep, and the colour of what stands against the light. */
const WATERS = [
  ["#9BEAF2", "#1598C4", "#063B66", "#04203A"],
  ["#C4F5E1", "#1FAF9F", "#07505F", "#042B36"],
  ["#8CCBFF", "#1668C9", "#071F57", "#040F30"],
  ["#FFE9B8", "#33A9B8", "#0A4468", "#06243C"],
  ["#B5F1FF", "#22B5D6", "#0A5C8A", "#07304D"],
] as const;

const BREAM =
  "M52 2Q40-22 12-26L4-35-26-21-28-16Q-38-10-44-4L-64-20Q-56 0-64 20L-44 5Q-36 12-28 16L-24 26-10 22 6 24 8 33 18 23Q42 18 52 2Z";
const JACK = "M50 0Q26-15-2-13L-10-21-14-11-38-3-54-17-48 0-54 17-38 3-16 10-12 18-4 12Q28 14 50 0Z";

type Between = (low: number, high: number) => number;

function seeded(seed: number): Between {
  let state = seed * 7919 + 104729;
  return (low, high) => {
    state = (state * 48271) % 2147483647;
    return low + (state / 2147483647) * (high - low);
  };
}

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

function sunRays(between: Between, sunX: number): string {
  return times(16, () => {
    const foot = sunX + between(-900, 900);
    return `<path d="M${sunX} -220L${foot} ${HEIGHT}h${between(30, 150)}Z" fill="url(#ray)" fill-opacity="${between(0.1, 0.3)}"/>`;
  });
}

function reef(between: Between, top: number, fill: string, opacity: number): string {
  const slope = between(-16, 16);
  const boulders = times(12, (step) => {
    const y = top + (step - 6) * slope + between(-24, 24);
    return `Q${step * 110 + between(30, 80)} ${y - between(20, 80)} ${(step + 1) * 110} ${y}`;
  });
  return `<path d="M0 ${HEIGHT}V${top - 6 * slope}${boulders}V${HEIGHT}Z" fill="${fill}" fill-opacity="${opacity}"/>`;
}

function seagrass(between: Between, fill: string): string {
  return times(70, (blade) => {
    const x = blade % 2 ? between(-20, 260) : between(930, WIDTH);
    const [height, lean] = [between(110, 290), between(10, 70)];
    return `<path d="M${x} ${HEIGHT}q-14 ${-height / 2} ${lean} ${-height}q${-lean} ${height / 2} ${12 - lean} ${height}Z" fill="${fill}"/>`;
  });
}

function school(between: Between, count: number, fill: string): string {
  const [middle, swing] = [between(300, 440), between(0, 6)];
  return times(count, () => {
    const [x, size] = [between(80, WIDTH - 80), between(0.16, 0.5)];
    const y = middle + Math.sin(x / 260 + swing) * 110 + between(-70, 70);
    const tilt = Math.cos(x / 260 + swing) * 23;
    return `<path d="${JACK}" transform="translate(${x} ${y}) rotate(${tilt}) scale(${size})" fill="${fill}" fill-opacity="${size * 1.5}"/>`;
  });
}

function bubbles(between: Between): string {
  return times(45, () => {
    const place = `cx="${between(0, WIDTH)}" cy="${between(0, 700)}" r="${between(1, 2.6) ** 2}"`;
    return `<circle ${place} fill="#fff" fill-opacity=".12" stroke="#fff" stroke-opacity="${between(0.1, 0.45)}"/>`;
  });
}

function freediver(between: Between, ink: string): string {
  const limb = (path: string, width: number) => `<path d="${path}" fill="none" stroke-width="${width}"/>`;
  return `<g transform="translate(${between(560, 720)} 410) rotate(${between(18, 55)}) scale(1.15)" fill="${ink}" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
    <ellipse cx="133" cy="2" rx="20" ry="16"/><rect x="133" y="10" width="15" height="13" rx="4"/>
    <path d="M112-10Q96-25 62-19T10-17Q-12-22-18-4T8 17Q40 13 66 21T114 8Z"/>
    ${limb("M98-10L158-19 222-10", 13)}${limb("M94 10L50 32 2 36", 12)}
    ${limb("M-4-4L-80-16", 26)}${limb("M-80-16L-152-44", 17)}${limb("M-4 4L-76 28", 26)}${limb("M-76 28L-154 28", 17)}
    <path d="M-148-50Q-220-66-284-122L-296-100Q-226-50-154-36ZM-152 20Q-226 30-302 12L-304 38Q-226 50-152 36Z"/></g>`;
}

function twoBandedBream(between: Between): string {
  return times(3, (index) => {
    const place = `translate(${[290, 930, 620][index]} ${between(-50, 50) + 300 + index * 95}) rotate(${between(-12, 8)})`;
    return `<g transform="${place} scale(${1.5 + index * index * 0.55})"><path d="${BREAM}" fill="url(#silver)"/>
      ${times(5, (line) => `<path d="M20 ${line * 6 - 12}q-24 ${line * 3 - 8} -48 ${4 - line * 2}" fill="none" stroke="#D8B24A" stroke-opacity=".6" stroke-width=".7"/>`)}
      <path d="M28-21L15-25Q23-10 22 5 29-8 28-21ZM-31-14L-38-9V10L-32 14Q-35 0-31-14Z" fill="#10283A"/>
      <path d="M20 8L-2 7 8 14Z" fill="#fff" fill-opacity=".6"/>
      <circle cx="38" cy="-5" r="3.6" fill="#F4EBC8"/><circle cx="38.4" cy="-5" r="2.2" fill="#08151F"/></g>`;
  });
}

/** An SVG of a freediver, a school or bream over a reef. */
export function underwaterScene(seed: number): string {
  const between = seeded(seed);
  const [surface, middle, deep, ink] = WATERS[seed % WATERS.length] ?? WATERS[0];
  const sunX = between(250, 950);
  const subjects = [
    () => freediver(between, ink),
    () => twoBandedBream(between),
    () => school(between, 130, ink),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="water" gradientUnits="userSpaceOnUse" cx="${sunX}" cy="-120" r="1150">
      <stop offset=".08" stop-color="#fff"/><stop offset=".2" stop-color="${surface}"/>
      <stop offset=".52" stop-color="${middle}"/><stop offset="1" stop-color="${deep}"/></radialGradient>
    <linearGradient id="ray" x2="0" y2="1"><stop stop-color="#fff"/><stop offset=".85" stop-color="#fff" stop-opacity="0"/></linearGradient>
    <linearGradient id="silver" x2="0" y2="1"><stop stop-color="#5C8599"/><stop offset=".5" stop-color="#E3F1F4"/><stop offset="1" stop-color="#8DB6C6"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#water)"/>
    ${sunRays(between, sunX)}${reef(between, 680, deep, 0.45)}${school(between, 22, deep)}${reef(between, 770, deep, 0.85)}
    ${subjects[seed % subjects.length]?.()}${bubbles(between)}${reef(between, 860, ink, 1)}${seagrass(between, ink)}</svg>`;
}
