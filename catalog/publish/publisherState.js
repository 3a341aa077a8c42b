import { PACK_FORMAT } from '../../core/pack/container.js';
import { HOUR_MS } from '../../core/time.js';

const SNAPSHOT_PATH = 'meta/snapshot';
const STATE_PATH = 'meta/publisher';

/** A replaced version's packs stay this long, for phones that are still downloading them. */
const GRACE_PERIOD_MS = 48 * HOUR_MS;

// `documentManifestIds` lists the versions that `products` and `prices` may hold documents from:
// one after a finished publish, more after a killed one. Null stands for the empty database.
// `asOf` is the date of the published build.
const INITIAL_STATE = {
  revision: 0,
  asOf: null,
  documentManifestIds: [null],
  replacedVersions: [],
};

class ConcurrentPublishError extends Error {}

/**
 * Adds `manifestId` to the stored `documentManifestIds`, so that the next publish repairs the
 * documents written from it. The new revision fails a running publish, which would reset the list.
 */
function recordDocumentVersion(store, manifestId) {
  return store.runTransaction(STATE_PATH, (storedState) => [
    {
      path: STATE_PATH,
      data: {
        ...storedState,
        revision: storedState.revision + 1,
        documentManifestIds: [...new Set([...storedState.documentManifestIds, manifestId])],
      },
    },
  ]);
}

/** Reads `meta/snapshot` and `meta/publisher`, and returns the two steps that update them. */
export async function openPublisherState(store) {
  let state = (await store.getDocument(STATE_PATH)) ?? INITIAL_STATE;
  const snapshot = (await store.getDocument(SNAPSHOT_PATH)) ?? {};
  const publishedManifestId = snapshot.manifestId ?? null;
  if (publishedManifestId !== null && snapshot.format !== PACK_FORMAT) {
    throw new Error(
      `The published pack format is ${snapshot.format}; expected ${PACK_FORMAT}. ` +
        'See "Starting again" in docs/publishing.md.',
    );
  }

  async function commit(stateChanges, nextSnapshot) {
    const nextState = { ...state, ...stateChanges, revision: state.revision + 1 };
    await store.runTransaction(STATE_PATH, (storedState) => {
      if ((storedState ?? INITIAL_STATE).revision !== state.revision) {
        throw new ConcurrentPublishError(
          'Another publish ran at the same time. Run this one again.',
        );
      }
      return [
        { path: STATE_PATH, data: nextState },
        { path: SNAPSHOT_PATH, data: nextSnapshot },
      ];
    });
    state = nextState;
  }

  return {
    publishedManifestId,
    publishedAsOf: state.asOf,

    /** Marks the mutable collections as changing. Resolves to the versions that they hold. */
    async beginDocuments(manifestId, isPacksOnly) {
      const baselineIds = state.documentManifestIds;
      await commit(
        isPacksOnly ? {} : { documentManifestIds: [...new Set([...baselineIds, manifestId])] },
        { ...snapshot, isPublishing: true },
      );
      return baselineIds;
    },

    /** Points phones at `manifestId`. Resolves to the ids of the manifests that must be kept. */
    async switchSnapshot({ manifestId, asOf, isPacksOnly, now }) {
      const publishedAt = new Date(now).toISOString();
      const replacedVersions = state.replacedVersions.filter(
        ({ replacedAt }) => now - Date.parse(replacedAt) < GRACE_PERIOD_MS,
      );
      const documentManifestIds = isPacksOnly ? state.documentManifestIds : [manifestId];
      // Former document versions get the grace period too: an overlapping publish may record one.
      const formerIds = [publishedManifestId, ...(isPacksOnly ? [] : state.documentManifestIds)];
      for (const formerId of new Set(formerIds)) {
        if (formerId !== null && formerId !== manifestId) {
          replacedVersions.push({ manifestId: formerId, replacedAt: publishedAt });
        }
      }
      const documentVersion = documentManifestIds.length === 1 ? documentManifestIds[0] : null;
      // A build dated in the future must not block the builds that follow it.
      const publishedAsOf = Date.parse(asOf) < now ? asOf : publishedAt;
      try {
        await commit(
          { asOf: publishedAsOf, replacedVersions, documentManifestIds },
          {
            version: manifestId,
            manifestId,
            format: PACK_FORMAT,
            publishedAt,
            isPublishing: false,
            ...(documentVersion && { documentVersion }),
          },
        );
      } catch (error) {
        if (error instanceof ConcurrentPublishError && !isPacksOnly) {
          await recordDocumentVersion(store, manifestId);
        }
        throw error;
      }
      const replacedIds = replacedVersions.map((version) => version.manifestId);
      return [...new Set([manifestId, ...replacedIds, ...documentManifestIds])].filter(Boolean);
    },
  };
}
