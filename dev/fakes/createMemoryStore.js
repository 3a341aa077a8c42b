/** Returns the publisher's store in memory. `documents` maps each path to its data. */
export function createMemoryStore() {
  const documents = new Map();

  function readCollection(collection) {
    const prefix = `${collection}/`;
    return new Map(
      [...documents]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, data]) => [path.slice(prefix.length), data]),
    );
  }

  function applyChanges(changes) {
    for (const { path, data } of changes) {
      if (data === null) {
        documents.delete(path);
      } else {
        documents.set(path, data);
      }
    }
  }

  return {
    documents,
    getDocument: async (path) => documents.get(path) ?? null,
    getCollection: async (collection) => readCollection(collection),
    listDocumentIds: async (collection) => [...readCollection(collection).keys()],
    writeChanges: async (changes) => applyChanges(changes),
    runTransaction: async (path, getChanges) =>
      applyChanges(getChanges(documents.get(path) ?? null)),
  };
}
