/**
 * `name` and `potSize` are a string, or `{ imperial, metric }` where the two differ. `unit` is a key of
 * UNITS[unitSystem], such as "area", or a unit that both systems share. `key` is the base of the stored id and must
 * never change.
 */
function defineSeedItem(costClass, key, name, unit, options) {
  return { key, name, unit, costClass, potSize: null, material: null, ...options };
}

export const defineMaterial = (key, name, unit, options) => defineSeedItem("materials", key, name, unit, options);

export const defineLabor = (key, name, unit, options) => defineSeedItem("labor", key, name, unit, options);
