/** Splits `items` into arrays of `chunkSize` items; the last may be shorter. */
export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}

/** Splits `items` into the fewest chunks of at most `maxChunkSize`, of similar size: 4 by 3 gives 2 and 2. */
export function splitEvenly(items, maxChunkSize) {
  const chunkCount = Math.ceil(items.length / maxChunkSize);
  return splitIntoChunks(items, Math.ceil(items.length / chunkCount));
}
