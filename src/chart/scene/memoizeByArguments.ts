type Primitive = string | number | boolean;

/** A trie with one level for each argument, which is faster than building a string key. */
interface CacheNode<Value> {
  readonly children: Map<Primitive, CacheNode<Value>>;
  value?: Value;
}

function getChildNode<Value>(node: CacheNode<Value>, key: Primitive): CacheNode<Value> {
  let child = node.children.get(key);
  if (child === undefined) {
    child = { children: new Map() };
    node.children.set(key, child);
  }
  return child;
}

/** Caches `compute` without eviction, so its arguments must come from a small finite set. */
export function memoizeByArguments<Arguments extends Primitive[], Value>(
  compute: (...values: Arguments) => Value,
): (...values: Arguments) => Value {
  const root: CacheNode<Value> = { children: new Map() };
  return (...values) => {
    const node = values.reduce<CacheNode<Value>>(getChildNode, root);
    node.value ??= compute(...values);
    return node.value;
  };
}
