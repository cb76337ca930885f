import type { MemberClient } from "@dev/apiClient";
import type { SampleMembers } from "@dev/samples/members";
import { uploadPicture } from "@dev/samples/pictures";
import type { Conversation } from "@domain/messages/api";
import { sql, type Db } from "@server/db/queries";
import type { Services } from "@server/services";
import { randomUUID } from "node:crypto";

type Line = [sender: MemberClient, minutesAgo: number, body: string, pictureSeed?: number];

const DAY_MIN = 24 * 60;

/** Whatever is older than an hour has been read. */
async function addChat(db: Db, member: MemberClient, friend: MemberClient, lines: Line[]): Promise<void> {
  const conversation = await member.post<Conversation>("/conversations", { userId: friend.id });
  for (const [sender, minutesAgo, body, pictureSeed] of lines) {
    const id = randomUUID();
    const picture = pictureSeed ? await uploadPicture(sender, pictureSeed) : null;
    await sender.post(`/conversations/${conversation.id}/messages`, { id, body, mediaId: picture?.id });
    const sentAt = new Date(Date.now() - minutesAgo * 60_000);
    await db.run(
      sql`update messages set sent_at = ${sentAt}, read_at = ${minutesAgo > 60 ? sentAt : null} where id = ${id}`,
    );
    await db.run(sql`update conversations set last_message_at = ${sentAt} where id = ${conversation.id}`);
  }
}

export async function addSampleMessages(
  { deniz, ece, kaan, ışıl, sam }: SampleMembers,
  { pools }: Services,
): Promise<void> {
  await addChat(pools.owner, deniz, ece, [
    [deniz, DAY_MIN + 50, "Cumartesi Limanağzı'na gidiyorum, gelir misin?"],
    [ece, DAY_MIN + 42, "Gelirim! Rüzgâr öğleden sonra çıkıyor, erken girelim."],
    [deniz, DAY_MIN + 40, "07:00'de iskelede o zaman. Şamandırayı ben getiririm."],
    [ece, 25, "Bu sabah görüş böyleydi", 31],
    [ece, 24, "Su 18 derece, 5 mm elbiseni al."],
  ]);
  await addChat(pools.owner, deniz, kaan, [
    [kaan, 200, "Zıpkının lastiklerini değiştirdim, yarın kargoya veriyorum."],
    [deniz, 185, "Eline sağlık, borcum ne kadar?"],
    [kaan, 180, "Bir çay ısmarlarsın."],
  ]);
  await addChat(pools.owner, deniz, ışıl, [
    [deniz, 2 * DAY_MIN + 30, "Geçen dalıştan fotoğraf çıktı mı?"],
    [ışıl, 2 * DAY_MIN, "", 32],
  ]);
  await addChat(pools.owner, deniz, sam, [
    [sam, 5 * DAY_MIN + 15, "Is anyone putting a line down in Kaş next week?"],
    [deniz, 5 * DAY_MIN, "Ece trains on Tuesdays. I'll ask her."],
  ]);
  await addChat(pools.owner, ece, kaan, [[kaan, 45, "Kurtarma eğitiminde bir kişilik yer kaldı mı?"]]);
}
