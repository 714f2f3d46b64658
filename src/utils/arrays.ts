/** Replaces the items that share an id with one of `updates`, in place, and appends the other updates. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], updates: readonly Item[]): Item[] {
    return [...new Map([...items, ...updates].map(item => [item.id, item])).values()];
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
    }
    return groups;
}
