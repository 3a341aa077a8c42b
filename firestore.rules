rules_version = '2';

// Clients read the catalog and nothing else, and write nothing. The importer and the functions use
// the Admin SDK, which bypasses these rules. A path without a match, such as the rate limiter's
// rateLimits collection, is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Bounds the reads that one query can bill. Documents that an offset skips are billed too.
    function hasBoundedLimit() {
      return request.query.limit is int
        && request.query.limit <= 5000
        && request.query.offset in [null, 0];
    }

    match /chains/{chainId} {
      allow get;
      allow list: if hasBoundedLimit();
    }

    match /branches/{branchId} {
      allow get;
      allow list: if hasBoundedLimit();
    }

    match /products/{barcode} {
      allow get;
      allow list: if hasBoundedLimit();
    }

    match /prices/{priceId} {
      allow get;
      allow list: if hasBoundedLimit();
    }

    match /meta/snapshot {
      allow get;
    }

    // A pack holds up to 1 MiB, so packs are read by id only.
    match /packs/{contentHash} {
      allow get;
    }
  }
}
