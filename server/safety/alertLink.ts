import type { Language } from "@domain/language";
import type { SessionState } from "@domain/safety/rules";
import { text, uuid, z } from "@domain/schema";
import { sql } from "@server/db/queries";
import type { GuestContext } from "@server/http/route";
import type { Recipient } from "@server/outbox/notice";
import { alertPage, closedPage } from "@server/safety/alertPage";
import { readAlert } from "@server/safety/alerts";
import type { Services } from "@server/services";
import { Router, type Request } from "express";

const PATH = "/api/alert-link";
const PURPOSE = "alert link";

const HEADERS = {
  "Cache-Control": "no-store",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; frame-ancestors 'none'",
};

const linkQuery = z.object({ session: uuid, contact: uuid, proof: text(1, 100) });

/** The proof covers the address, so a link stops working when the contact changes it. */
export function alertLinkFor({ signer, settings }: Services, session: string, to: Recipient): string {
  const proof = signer.sign(PURPOSE, `${session} ${to.userId} ${to.email}`);
  return `${settings.publicUrl}${PATH}?${new URLSearchParams({ session, contact: to.userId, proof })}`;
}

function platformOf(request: Request): string {
  const browser = request.get("user-agent") ?? "";
  if (browser.includes("Android")) return "android";
  return /iPhone|iPad/.test(browser) ? "ios" : "web";
}

/** Null unless the link is one that we mailed to someone who is still on the session. */
async function pageFor(context: GuestContext, link: z.output<typeof linkQuery>, platform: string) {
  const { db, services } = context;
  const { session, contact, proof } = link;
  // The page is read under the contact's own policies, and can change nothing.
  await db.run(sql`set transaction read only`);
  await db.run(sql`select set_config('nefes.member', ${contact}, true)`);
  const reader = await db.maybe<{
    email: string;
    language: Language;
    state: SessionState;
    fresh: boolean;
  }>(sql`
    select a.email, a.language, s.state, c.alerted_at > now() - interval '24 hours' as fresh
    from session_contacts c join accounts a on a.user_id = c.contact_id join dive_sessions s on s.id = c.session_id
    where c.session_id = ${session} and c.contact_id = ${contact}`);
  if (!reader || !services.signer.verify(PURPOSE, `${session} ${contact} ${reader.email}`, proof))
    return null;

  const { language, state, fresh } = reader;
  if (state !== "alerted") return { status: 410, html: closedPage("resolved", language) };
  if (!fresh) return { status: 410, html: closedPage("expired", language) };
  return { status: 200, html: alertPage(await readAlert(context, session), language, platform) };
}

/** The page that a contact's e-mail link opens, with no sign-in. */
export function alertLinkRouter(services: Services): Router {
  return Router().get(PATH, async (request, response) => {
    const link = linkQuery.safeParse(request.query).data;
    const page =
      link &&
      (await services.pools.requests.transaction((db) =>
        pageFor({ db, services }, link, platformOf(request)),
      ));
    const browserLanguage = request.acceptsLanguages("tr", "en") === "tr" ? "tr" : "en";
    const { status, html } = page ?? { status: 404, html: closedPage("unknown", browserLanguage) };
    response.status(status).set(HEADERS).send(html);
  });
}
