const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Items are immutable, so each one's text is normalized once and not on every keystroke. */
const searchTextCache = new WeakMap<object, string>();

/** Returns the items whose text contains every word of `query`, ignoring case and accents. */
export function searchItems<Item extends object>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;

  return items.filter((item) => {
    const text = searchTextCache.get(item) ?? normalizeSearchText(getText(item));
    searchTextCache.set(item, text);
    return words.every((word) => text.includes(word));
  });
}
