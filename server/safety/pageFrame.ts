import type { Language } from "@domain/language";
import escapeHtml from "escape-html";

export interface Markup {
  source: string;
}

type Part = Markup | Part[] | string | false | null | undefined;

function sourceOf(part: Part): string {
  if (!part) return "";
  if (Array.isArray(part)) return part.map(sourceOf).join("");
  return typeof part === "string" ? escapeHtml(part) : part.source;
}

/** A template in which every string is escaped, so that members' text stays text. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: fixed }, ...parts.map(sourceOf)) };
}

const STYLE = markup`
:root{color-scheme:light dark;
  --canvas:#fff;--panel:#f1f4f7;--ink:#10202b;--muted:#52626d;--action:#0a66b8;--alarm:#c4281c}
@media(prefers-color-scheme:dark){:root{
  --canvas:#0a1117;--panel:#17222b;--ink:#f2f6f9;--muted:#9fb0bc;--action:#5ab0ff;--alarm:#ff7a6e}}
*{box-sizing:border-box;margin:0;padding:0}
body{font:17px/1.45 system-ui,sans-serif;background:var(--canvas);color:var(--ink);overflow-wrap:anywhere}
header,main{padding:24px max(20px,50% - 320px)}
header{background:linear-gradient(#06283d,#0b6e8a);color:#fff}
header.alarm{background:#c4281c}
header,main,section,ol,li div,.panel{display:grid;gap:10px}
main{gap:28px}
h1{font-size:28px;line-height:1.15}
h2{font-size:20px}
ol{counter-reset:step;gap:16px;font-weight:600}
ol li{display:grid;grid-template-columns:28px 1fr;gap:12px}
ol li::before{counter-increment:step;content:counter(step);height:28px;border-radius:50%;
  line-height:28px;text-align:center;background:var(--ink);color:var(--canvas)}
ul li{display:flex;flex-wrap:wrap;justify-content:space-between;gap:0 16px;padding:10px 0;
  border-bottom:1px solid var(--panel)}
a{display:block;padding:12px 20px;border:2px solid;border-radius:28px;
  text-align:center;font-weight:700;text-decoration:none;color:var(--action)}
a:active{opacity:.7}
a.filled{border-color:transparent;background:var(--action);color:var(--canvas)}
a.alarm{background:var(--alarm)}
.panel{padding:16px;border-radius:12px;background:var(--panel)}
.typed{white-space:pre-wrap}
.copy{-webkit-user-select:all;user-select:all;font-variant-numeric:tabular-nums}
b.copy{font-size:26px;line-height:1.25;white-space:pre-line}
.muted{color:var(--muted);font-size:15px}`;

/** One small document that asks for no script, font or image, so that it opens on the poorest signal. */
export function pageFrame(language: Language, title: string, content: Markup): string {
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<link rel="icon" href="data:,"><title>${title} · Nefes</title><style>${STYLE}</style></head>
<body>${content}</body></html>`.source;
}
