import { groupBy } from '../../lib/groupBy';

export interface TitleOrder {
  /** These titles and all earlier ones, in order. */
  including(titles: string[]): readonly string[];
}

/** A language's order, with "Safe 2" before "Safe 10". */
export function titleCollator(language: string): Intl.Collator {
  return new Intl.Collator(language, { numeric: true });
}

/**
 * In Hermes each comparison is a call into Java or Objective-C, so a title is compared only when it
 * is new.
 */
export function createTitleOrder(language: string): TitleOrder {
  const collator = titleCollator(language);
  const known = new Set<string>();
  let ordered: string[] = [];

  /** How many known titles come before this one. */
  function placeOf(title: string): number {
    let [low, high] = [0, ordered.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (collator.compare(ordered[middle] ?? '', title) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function add(titles: string[]): void {
    const byPlace = groupBy(titles, placeOf);
    const merged: string[] = [];
    const addNewAt = (place: number): void =>
      byPlace
        .get(place)
        ?.sort(collator.compare)
        .forEach((title) => merged.push(title));

    ordered.forEach((title, place) => {
      addNewAt(place);
      merged.push(title);
    });
    addNewAt(ordered.length);
    ordered = merged;
    for (const title of titles) known.add(title);
  }

  return {
    including(titles) {
      add([...new Set(titles.filter((title) => !known.has(title)))]);
      return ordered;
    },
  };
}
