import type { MemberClient } from "@dev/apiClient";
import type { SampleMembers } from "@dev/samples/members";

export async function befriend(member: MemberClient, ...others: MemberClient[]): Promise<void> {
  for (const other of others) {
    await member.post(`/friends/${other.id}/request`);
    await other.post(`/friends/${member.id}/accept`);
  }
}

export async function addSampleFriends({ deniz, ece, kaan, ışıl, mert, sam }: SampleMembers): Promise<void> {
  await befriend(deniz, ece, kaan, ışıl, sam);
  await befriend(ece, kaan, ışıl, mert);
  await mert.post(`/friends/${deniz.id}/request`);
}
