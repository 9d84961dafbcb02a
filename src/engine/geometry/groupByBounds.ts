import { forEachOverlappingPair } from './bounds';
import { getRingBounds } from './ringBounds';
import type { Bounds, Coordinates } from './types';

interface Member {
  ring: Coordinates;
  bounds: Bounds;
  group: Member[];
}

function mergeGroups(first: Member[], second: Member[]): void {
  const isFirstLarger = first.length > second.length;
  const larger = isFirstLarger ? first : second;
  for (const member of isFirstLarger ? second : first) {
    member.group = larger;
    larger.push(member);
  }
}

/** Partitions `rings` so that the bounds of different groups' rings are more than `margin` apart. No ring may be empty. */
export function groupByBounds(
  rings: Coordinates[],
  margin: number,
): Coordinates[][] {
  const members = rings.map(ring => {
    const bounds = getRingBounds(ring) as Bounds;
    const member: Member = { ring, bounds, group: [] };
    member.group.push(member);
    return member;
  });
  forEachOverlappingPair(members, margin, (first, second) => {
    if (first.group !== second.group) {
      mergeGroups(first.group, second.group);
    }
  });
  const groups = new Set(members.map(({ group }) => group));
  return [...groups].map(group => group.map(({ ring }) => ring));
}
