import { type ConditionIconName, getConditionSeverity, getNowcastCondition } from '../weather/conditions';
import type { Nowcast } from '../weather/currentConditions';

export const SUMMARY_AREA_COUNT = 2;

export interface NowcastGroup {
  text: string;
  iconName: ConditionIconName;
  /** In alphabetical order. */
  areas: string[];
}

function getGroupSeverity({ text }: NowcastGroup): number {
  return getConditionSeverity(getNowcastCondition(text));
}

/** Groups areas by their nowcast text: the most severe first, and of equal severity the largest first. */
export function groupNowcasts(nowcasts: readonly Nowcast[]): NowcastGroup[] {
  const iconNamesByText = new Map(nowcasts.map(({ text, iconName }) => [text, iconName]));
  const groups = Array.from(iconNamesByText, ([text, iconName]) => ({
    text,
    iconName,
    areas: nowcasts
      .filter((nowcast) => nowcast.text === text)
      .map(({ area }) => area)
      .sort(),
  }));
  return groups.sort(
    (first, second) =>
      getGroupSeverity(second) - getGroupSeverity(first) || second.areas.length - first.areas.length,
  );
}

/** Returns "City, Bedok and 8 more". `localArea` comes first if it is one of `areas`. */
export function summarizeAreas(areas: readonly string[], localArea: string): string {
  const orderedAreas = [
    ...areas.filter((area) => area === localArea),
    ...areas.filter((area) => area !== localArea),
  ];
  const namedAreas = orderedAreas.slice(0, SUMMARY_AREA_COUNT).join(', ');
  const remainingCount = areas.length - SUMMARY_AREA_COUNT;
  return remainingCount > 0 ? `${namedAreas} and ${remainingCount} more` : namedAreas;
}
