export function replaceItem(items, index, item) {
  const copy = [...items];
  copy[index] = item;
  return copy;
}

export function insertItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem(items, index) {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
