import type { ExportSection, PersonalData } from "@server/personalData";
import type { Services } from "@server/services";

export function declaredData({ features }: Services): PersonalData[] {
  return features.flatMap((feature) => feature.personalData ?? []);
}

export function declaredSections(services: Services): [name: string, section: ExportSection][] {
  return declaredData(services).flatMap(({ sections }) => Object.entries(sections));
}
