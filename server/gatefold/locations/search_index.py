"""An in-memory prefix index that ignores case, accents and punctuation."""

import heapq
import re
import sys
import unicodedata
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from anyascii import anyascii

RecordT = TypeVar("RecordT")

RESULT_LIMIT = 12
WORD_PATTERN = re.compile(r"[^\W_]+")
# Latin letters and combining accents. Transliterating other scripts would make 巴黎 (Paris) "bali".
LATIN_TO_ASCII = {code_point: anyascii(chr(code_point)) for code_point in range(0x370)}
KEY_UPPER_BOUND = chr(sys.maxunicode)
# A prefix this short matches thousands of keys, so its ranking is computed once.
MAX_MEMOIZED_PREFIX_LENGTH = 2

# Added to a record's weight, in which 1.0 stands for a tenfold population.
EXACT_MATCH_BONUS = 1.2
PHRASE_PENALTY = 1.0
ALIAS_PENALTY = 1.5


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case or accents: "São Tomé" gives ["sao", "tome"]."""
    return WORD_PATTERN.findall(
        unicodedata.normalize("NFKD", text).translate(LATIN_TO_ASCII).casefold()
    )


def create_search_key(text: str) -> str:
    return "".join(split_words(text))


def has_word_prefixes(text: str, prefixes: Iterable[str]) -> bool:
    """Return whether each of `prefixes` starts some word of `text`."""
    words = split_words(text)
    return all(any(word.startswith(prefix) for word in words) for prefix in prefixes)


@dataclass(frozen=True)
class SearchDocument(Generic[RecordT]):
    """A record and the text that finds it.

    `names` and `aliases` match from their first character, `phrases` from the start of any word.
    `qualifiers` only narrow a match, as "Maine" does in "Portland, Maine".
    """

    record: RecordT
    weight: float
    names: Sequence[str]
    aliases: Sequence[str]
    qualifiers: str
    phrases: Sequence[str] = ()


class SearchIndex(Generic[RecordT]):
    def __init__(self, documents: Iterable[SearchDocument[RecordT]]) -> None:
        self.records: list[RecordT] = []
        self._qualifiers: list[str] = []
        entries: list[tuple[str, int, float]] = []
        for record_index, document in enumerate(documents):
            self.records.append(document.record)
            self._qualifiers.append(sys.intern(document.qualifiers))
            entries.extend(
                (key, record_index, score) for key, score in _calculate_key_scores(document).items()
            )
        entries.sort()
        self._keys = [key for key, _, _ in entries]
        self._record_indexes = [record_index for _, record_index, _ in entries]
        self._scores = [score for _, _, score in entries]
        self._records_by_short_prefix: dict[str, list[RecordT]] = {}

    def search(self, query: str) -> list[RecordT]:
        """Return up to RESULT_LIMIT records that start with `query`, best match first."""
        words = split_words(query)
        if not words:
            return []
        return self._search_prefix("".join(words)) or self._search_qualified(words)

    def search_exact(self, query: str) -> list[RecordT]:
        """Return the records that `query` names in full, with or without qualifiers."""
        words = split_words(query)
        key = "".join(words)
        return self._rank_entries(self._find_entries(key), key) or self._search_qualified(words)

    def _search_prefix(self, prefix: str) -> list[RecordT]:
        if prefix in self._records_by_short_prefix:
            return self._records_by_short_prefix[prefix]
        start = bisect_left(self._keys, prefix)
        end = bisect_left(self._keys, prefix + KEY_UPPER_BOUND)
        records = self._rank_entries(range(start, end), prefix)
        if len(prefix) <= MAX_MEMOIZED_PREFIX_LENGTH:
            self._records_by_short_prefix[prefix] = records
        return records

    def _search_qualified(self, words: list[str]) -> list[RecordT]:
        """Read `words` as a complete key followed by qualifiers, longest key first."""
        for key_word_count in range(len(words) - 1, 0, -1):
            key = "".join(words[:key_word_count])
            entry_indexes = [
                entry_index
                for entry_index in self._find_entries(key)
                if has_word_prefixes(
                    self._qualifiers[self._record_indexes[entry_index]], words[key_word_count:]
                )
            ]
            if entry_indexes:
                return self._rank_entries(entry_indexes, key)
        return []

    def _find_entries(self, key: str) -> range:
        return range(bisect_left(self._keys, key), bisect_right(self._keys, key))

    def _rank_entries(self, entry_indexes: Iterable[int], key: str) -> list[RecordT]:
        scores: dict[int, float] = {}
        for entry_index in entry_indexes:
            record_index = self._record_indexes[entry_index]
            bonus = EXACT_MATCH_BONUS if self._keys[entry_index] == key else 0
            score = self._scores[entry_index] + bonus
            scores[record_index] = max(score, scores.get(record_index, score))
        best_indexes = heapq.nlargest(RESULT_LIMIT, scores, key=scores.__getitem__)
        return [self.records[record_index] for record_index in best_indexes]


def _calculate_key_scores(document: SearchDocument[RecordT]) -> dict[str, float]:
    """Map each key of `document` to its score. A later, higher score replaces an earlier one."""
    phrase_keys = (key for phrase in document.phrases for key in _iterate_suffix_keys(phrase))
    scores = (
        dict.fromkeys(map(create_search_key, document.aliases), document.weight - ALIAS_PENALTY)
        | dict.fromkeys(phrase_keys, document.weight - PHRASE_PENALTY)
        | dict.fromkeys(map(create_search_key, document.names), document.weight)
    )
    scores.pop("", None)
    return scores


def _iterate_suffix_keys(phrase: str) -> Iterator[str]:
    """Yield "charlesdegaulle", "degaulle" and "gaulle" for "Charles de Gaulle"."""
    words = split_words(phrase)
    for word_index in range(len(words)):
        yield "".join(words[word_index:])
