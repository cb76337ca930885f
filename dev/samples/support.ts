import type { SampleMembers } from "@dev/samples/members";
import type { Ticket } from "@domain/support/api";

export async function addSampleSupport({ deniz, mert, sam, admin }: SampleMembers): Promise<void> {
  const { id } = await deniz.post<Ticket>("/support-tickets", {
    subject: "Telefonum kapalıyken uyarı gider mi?",
    body: "Dalarken telefonu arabada bırakıyorum ve bazen şarjı bitiyor. Sayaç yine de çalışır mı?",
  });
  await admin.put(`/admin/tickets/${id}/answer`, {
    answer:
      "Evet. Kararı sunucu verir; telefonun kapalı olsa da süre dolunca acil durum kişilerine uyarı gider.",
  });
  await mert.post("/support-tickets", {
    subject: "Tür listesine öneri",
    body: "Saros'ta bazı balıkların adı farklı. Yöresel adları nereye bildirebilirim?",
  });
  await sam.post("/support-tickets", {
    subject: "A category for visiting divers?",
    body: "A few of us here do not speak Turkish yet. Could there be a place for questions in English?",
  });
}
