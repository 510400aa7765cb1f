/** A map from each key to a list of values. Node 20 has no Map.groupBy. */
export class MultiMap<Key, Value> extends Map<Key, Value[]> {
  override get(key: Key): Value[] {
    return super.get(key) ?? [];
  }

  add(key: Key, value: Value): void {
    const values = this.get(key);
    values.push(value);
    this.set(key, values);
  }
}
