import { HOME_TIME_ZONE } from "@domain/language";

export interface Wording {
  title: string;
  body: string;
}

/** With the day, since a dive can cross midnight and a mail can be read the morning after. */
function clockIn(locale: string, zoneName: string) {
  const time = new Intl.DateTimeFormat(locale, { timeZone: HOME_TIME_ZONE, timeStyle: "short" });
  const day = new Intl.DateTimeFormat(locale, { timeZone: HOME_TIME_ZONE, day: "numeric", month: "long" });
  return (moment: string | number) =>
    `${time.format(new Date(moment))} (${day.format(new Date(moment))}, ${zoneName})`;
}

export const CLOCKS = { en: clockIn("en-GB", "Türkiye time"), tr: clockIn("tr-TR", "TSİ") };

const en = {
  alert: (diver: string, endAt: string) => ({
    title: `${diver} is overdue from a dive`,
    body:
      `${diver} is overdue. Call them now. If there is no answer, call 112. Do not go into the water yourself. ` +
      `They were due out at ${CLOCKS.en(endAt)}.`,
  }),
  late: (minutes: number) => `This alert is ${minutes} min late because of an outage at Nefes.`,
  pastAlert: (diver: string, endAt: string) => ({
    title: `${diver} was overdue from a dive`,
    body: `${diver} was overdue, and the alert has since been resolved. They were due out at ${CLOCKS.en(endAt)}.`,
  }),
  alertLink: (link: string) =>
    `See the place and what to tell 112, without signing in:\n${link}\n\n` +
    "This link is yours alone. It works for 24 hours, or until the alert is resolved.",
  alertInApp: "Open the Nefes app to see the place and what to tell 112.",
  surfaced: (diver: string, surfacedAt: string, heardAt: string) => ({
    title: `All clear: ${diver} has surfaced`,
    body:
      `${diver} tapped “I surfaced” at ${CLOCKS.en(surfacedAt)}, and it reached Nefes at ${CLOCKS.en(heardAt)}. ` +
      "The alert is resolved. If you called 112, tell them.",
  }),
  found: (diver: string, finder: string | null, endedAt: string) => ({
    title: `Alert resolved: ${diver} has been found`,
    body:
      `${finder ?? "A contact"} marked the alert for ${diver} resolved at ${CLOCKS.en(endedAt)}. ` +
      "If you called 112, tell them.",
  }),
  started: (diver: string, endAt: string) => ({
    title: `${diver} has started a dive`,
    body: `They plan to be out by ${CLOCKS.en(endAt)}. There is nothing for you to do.`,
  }),
  timeUp: (deadline: number) => ({
    title: "Your dive time is up",
    body: `Tap “I surfaced” or extend the timer, or your contacts will be alerted at ${CLOCKS.en(deadline)}.`,
  }),
  contactsAlerted: {
    title: "Your contacts have been alerted",
    body: "If you are safe, tap “I surfaced” now to tell them.",
  },
  test: (diver: string) => ({
    title: `TEST, not an emergency: a test alert from ${diver}`,
    body: `This is only a test. ${diver} is checking that alerts reach you. Open Nefes and confirm that you got it.`,
  }),
  chosen: (diver: string) => ({
    title: `${diver} made you an emergency contact`,
    body:
      `If ${diver} is not back from a dive in time, Nefes tells you. Then call them, and call 112 if there is ` +
      "no answer. Keep notifications on. You can step down under Emergency contacts.",
  }),
  staysOn: (diver: string) => ({
    title: "You stay on until this dive ends",
    body: `${diver} has a dive timer running. You remain their emergency contact until it ends, and no longer.`,
  }),
  contactLeft: (contact: string) => ({
    title: `${contact} is no longer your emergency contact`,
    body:
      `${contact} has stepped down as your contact. If you have a timer running, they stay on until it ends. ` +
      "Check your contacts before your next dive.",
  }),
};

const tr: NoticeWords = {
  alert: (diver, endAt) => ({
    title: `Acil: ${diver} dalıştan vaktinde dönmedi`,
    body:
      `${diver} sudan çıktığını bildirmedi. Onu hemen ara. Yanıt vermezse 112'yi ara. Kendin suya girme. ` +
      `Planlanan çıkış saati: ${CLOCKS.tr(endAt)}.`,
  }),
  late: (minutes) => `Nefes'teki bir kesinti yüzünden bu uyarı ${minutes} dakika gecikti.`,
  pastAlert: (diver, endAt) => ({
    title: `${diver} dalıştan vaktinde dönmemişti`,
    body: `${diver} için verilen uyarı bu arada kapandı. Planlanan çıkış saati: ${CLOCKS.tr(endAt)}.`,
  }),
  alertLink: (link) =>
    `Dalış yerini ve 112'ye ne söyleyeceğini giriş yapmadan gör:\n${link}\n\n` +
    "Bu bağlantı yalnızca sana özel. 24 saat boyunca ya da uyarı kapanana kadar çalışır.",
  alertInApp: "Dalış yerini ve 112'ye ne söyleyeceğini görmek için Nefes uygulamasını aç.",
  surfaced: (diver, surfacedAt, heardAt) => ({
    title: `Tehlike geçti: ${diver} sudan çıktı`,
    body:
      `${diver} sudan çıktığını bildirdi: ${CLOCKS.tr(surfacedAt)}. Haberin Nefes'e ulaştığı saat: ` +
      `${CLOCKS.tr(heardAt)}. Uyarı kapandı. 112'yi aradıysan onlara da haber ver.`,
  }),
  found: (diver, finder, endedAt) => ({
    title: `Uyarı kapandı: ${diver} bulundu`,
    body:
      `${finder ?? "Bir acil durum kişisi"}, ${diver} için verilen uyarıyı kapattı: ${CLOCKS.tr(endedAt)}. ` +
      "112'yi aradıysan onlara da haber ver.",
  }),
  started: (diver, endAt) => ({
    title: `${diver} dalışa başladı`,
    body: `Planlanan çıkış saati: ${CLOCKS.tr(endAt)}. Şu an bir şey yapmana gerek yok.`,
  }),
  timeUp: (deadline) => ({
    title: "Dalış süren doldu",
    body: `Sudan çıktığını bildir ya da süreyi uzat. Yoksa kişilerine şu saatte uyarı gidecek: ${CLOCKS.tr(deadline)}.`,
  }),
  contactsAlerted: {
    title: "Acil durum kişilerine uyarı gitti",
    body: "İyiysen hemen sudan çıktığını bildir, onlara haber verelim.",
  },
  test: (diver) => ({
    title: `TEST, acil durum değil: ${diver} deneme uyarısı gönderdi`,
    body: `Bu yalnızca bir deneme. ${diver} uyarıların sana ulaşıp ulaşmadığına bakıyor. Nefes'i aç ve aldığını onayla.`,
  }),
  chosen: (diver) => ({
    title: `${diver} seni acil durum kişisi seçti`,
    body:
      `${diver} dalıştan vaktinde dönmezse Nefes sana haber verir. O zaman önce onu, yanıt vermezse 112'yi ara. ` +
      "Bildirimlerini açık tut. İstersen Acil durum kişileri ekranından bu görevi bırakabilirsin.",
  }),
  staysOn: (diver) => ({
    title: "Bu dalış bitene kadar görevdesin",
    body: `${diver} dalış sayacını başlatmış. Yalnızca bu dalış bitene kadar onun acil durum kişisi olarak kalacaksın.`,
  }),
  contactLeft: (contact) => ({
    title: `${contact} artık acil durum kişin değil`,
    body:
      `${contact} bu görevi bıraktı. Sayacın çalışıyorsa bu dalış bitene kadar görevde kalır. ` +
      "Sonraki dalıştan önce kişilerini gözden geçir.",
  }),
};

export type NoticeWords = typeof en;
export const NOTICE_WORDS = { en, tr };
