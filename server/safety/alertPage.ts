import {
  inDecimalDegrees,
  inDegreesAndMinutes,
  inSpokenWords,
  mapsLink,
  type LatLng,
} from "@domain/coordinates";
import type { Language } from "@domain/language";
import { minutesLate } from "@domain/safety/rules";
import { dialable } from "@domain/safety/schemas";
import type { DiveAlert, SessionContact } from "@domain/safety/session";
import { PAGE_WORDS } from "@server/safety/alertPageWords";
import { CLOCKS, NOTICE_WORDS } from "@server/safety/noticeWords";
import { markup, pageFrame, type Markup } from "@server/safety/pageFrame";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { getDistance } from "geolib";

interface PageFacts {
  alert: Omit<DiveAlert, "bloodType">;
  name: string;
  pin: LatLng | null;
  language: Language;
  words: (typeof PAGE_WORDS)[Language];
  platform: string;
}

const paragraphs = (lines: (string | false | null)[]) =>
  markup`${lines.map((line) => line && markup`<p>${line}</p>`)}`;
const titled = (heading: string, content: Markup) => markup`<section><h2>${heading}</h2>${content}</section>`;
const panel = (heading: string, content: Markup) =>
  titled(heading, markup`<div class="panel">${content}</div>`);
const typedText = (heading: string, typed?: string | null) =>
  typed && panel(heading, markup`<p class="typed">${typed}</p>`);

function steps({ alert, name, words }: PageFacts) {
  const phone = alert.rescue?.phone;
  const callDiver = phone && markup`<a class="filled" href="tel:${dialable(phone)}">${phone}</a>`;
  return titled(
    words.whatToDo,
    markup`<ol>
      <li><div>${words.callDiver(name)}${callDiver}</div></li>
      <li><div>${words.call112}<a class="filled alarm" href="tel:112">${words.call112Button}</a></div></li>
      <li>${words.stayOut}</li>
    </ol>`,
  );
}

function textFor112({ alert, name, pin, language, words }: PageFacts) {
  const { script } = words;
  const lines = [
    script.opening(name),
    alert.locationText && script.place(alert.locationText),
    script.due(CLOCKS[language](alert.endAt)),
    pin && script.pin(inSpokenWords(pin, language)),
    alert.lastFix && script.fix(inSpokenWords(alert.lastFix, language)),
  ];
  return panel(words.readAloud, paragraphs(lines));
}

function coordinatesOf(position: LatLng, { words, platform }: PageFacts) {
  return markup`<b class="copy">${inDegreesAndMinutes(position).replace(", ", ",\n")}</b>
    <p class="copy">${inDecimalDegrees(position)}</p>
    <a href="${mapsLink(position, platform)}">${words.openInMaps}</a>`;
}

function plannedPlace(facts: PageFacts) {
  const { alert, pin, words } = facts;
  return panel(words.plannedPlace, markup`<p>${alert.locationText}</p>${pin && coordinatesOf(pin, facts)}`);
}

function phonePosition(facts: PageFacts) {
  const { alert, pin, words } = facts;
  const fix = alert.lastFix;
  if (!fix) return null;
  const qualities = [
    words.fixAge(differenceInMinutes(alert.now, fix.at)),
    fix.accuracyM !== null && words.fixAccuracy(Math.ceil(fix.accuracyM)),
    pin && words.fixDistance(getDistance(pin, fix)),
  ];
  return panel(
    words.lastFix,
    markup`<div>${paragraphs(qualities)}</div>${coordinatesOf(fix, facts)}
      <p class="muted">${words.fixCaution}</p>`,
  );
}

function furthestAnswer({ called112At, onItAt, openedAt }: SessionContact) {
  if (called112At) return "called112";
  if (onItAt) return "onIt";
  return openedAt ? "opened" : "silent";
}

function contactAnswers({ alert, words }: PageFacts) {
  const rows = alert.contacts.map(
    (contact) => markup`<li><b>${contact.member?.username ?? words.deletedMember}</b>
      <span>${words[furthestAnswer(contact)]}</span></li>`,
  );
  return titled(words.contacts, markup`<ul>${rows}</ul>`);
}

/** An open alert, without the blood type: a link can be forwarded, and health data needs a sign-in. */
export function alertPage(alert: PageFacts["alert"], language: Language, platform: string): string {
  const { lat, lng, diver, rescue } = alert;
  const words = PAGE_WORDS[language];
  const pin = lat === null || lng === null ? null : { lat, lng };
  const facts = { alert, name: rescue?.fullName || diver.username, pin, language, words, platform };
  const title = words.overdue(diver.username);
  const lateMin = minutesLate(alert);
  return pageFrame(
    language,
    title,
    markup`<header class="alarm">
      <b>Nefes</b><h1>${title}</h1><p>${words.dueOut(CLOCKS[language](alert.endAt))}</p>
      ${lateMin > 0 && markup`<p>${NOTICE_WORDS[language].late(lateMin)}</p>`}
    </header>
    <main>
      ${[steps, textFor112, plannedPlace, phonePosition].map((part) => part(facts))}
      ${typedText(words.lookFor, rescue?.lookFor)}${typedText(words.note, alert.note)}${contactAnswers(facts)}
      <section>
        <a class="filled" href="/alerts/${alert.id}">${words.openApp}</a><a href="">${words.refresh}</a>
        <p class="muted">${words.asOf(CLOCKS[language](alert.now))}</p>
      </section>
    </main>`,
  );
}

/** Says why a link shows no alert, and names nobody. */
export function closedPage(reason: "resolved" | "expired" | "unknown", language: Language): string {
  const words = PAGE_WORDS[language];
  const { title, body } = words[reason];
  return pageFrame(
    language,
    title,
    markup`<header><b>Nefes</b><h1>${title}</h1></header>
    <main><p>${body}</p><a class="filled" href="/">${words.openNefes}</a></main>`,
  );
}
