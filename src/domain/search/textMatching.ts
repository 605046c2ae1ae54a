import { foldCaseAndAccents } from '../text';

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
