import type { FakeMailer, FakePushSender } from "@dev/fakes";
import escapeHtml from "escape-html";
import { Router } from "express";

function section(heading: string, entries: { head: string; text: string }[]): string {
  const articles = entries.map(
    ({ head, text }) => `<h3>${escapeHtml(head)}</h3><pre>${escapeHtml(text)}</pre>`,
  );
  return `<h2>${heading} (${entries.length})</h2>${articles.reverse().join("")}`;
}

/** `GET /dev/outbox`: what the fakes were asked to send. */
export function outboxRouter({ sent: pushes }: FakePushSender, { sent: mails }: FakeMailer): Router {
  const page = () => `<!doctype html><meta charset="utf-8"><title>Nefes dev outbox</title>
    <style>body{font:16px system-ui;max-width:48rem;margin:2rem auto}pre{white-space:pre-wrap;background:#f1f4f7;padding:1rem}</style>
    <h1>Dev outbox</h1>
    ${section(
      "Mail",
      mails.map(({ to, subject, text }) => ({ head: `${subject} → ${to}`, text })),
    )}
    ${section(
      "Pushes",
      pushes.map(({ userId, title, body }) => ({ head: `${title} → ${userId}`, text: body })),
    )}`;

  return Router().get("/dev/outbox", (_request, response) => {
    response.format({ json: () => response.json({ pushes, mails }), html: () => response.send(page()) });
  });
}
