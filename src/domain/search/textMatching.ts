import { foldCaseAndAccents } from '../text';

const MAX_MATCH_COUNT = 8;

function splitWords(text: string): string[] {
  return foldCaseAndAccents(text)
    .split(/[\s,.'’()/-]+/)
    .filter(Boolean);
}

/** Whether each word of `query` starts a word of `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitWords(text);
  return splitWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the first `MAX_MATCH_COUNT` of the `items` whose text matches `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  return items.filter((item) => matchesQuery(getText(item), query)).slice(0, MAX_MATCH_COUNT);
}
