export function sortByTime<Event extends { time: string }>(events: readonly Event[]): Event[] {
  return events.toSorted((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
