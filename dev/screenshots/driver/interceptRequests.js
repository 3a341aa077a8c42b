/**
 * Lets a scene hold or fail requests to the backend. `service` is 'firestore' or 'functions', and
 * the first `afterCount` requests still succeed.
 */
export function interceptRequests(page, backend) {
  const ports = { firestore: backend.firestorePort, functions: backend.functionsPort };
  const heldRoutes = [];
  let activeRule = null;

  async function applyRule(service, afterCount, handleRoute) {
    if (!(service in ports)) {
      throw new Error(`service must be "firestore" or "functions", not "${service}".`);
    }
    const rule = { passedCount: 0 };
    activeRule = rule;
    await page.route(`http://${backend.host}:${ports[service]}/**`, (route) => {
      if (rule !== activeRule || rule.passedCount < afterCount) {
        rule.passedCount += 1;
        return route.continue();
      }
      return handleRoute(route);
    });
  }

  return {
    holdRequests: (service, { afterCount = 0 } = {}) =>
      applyRule(service, afterCount, (route) => heldRoutes.push(route)),
    failRequests: (service, { afterCount = 0 } = {}) =>
      applyRule(service, afterCount, (route) => route.abort()),

    /** Sends the held requests, and lets later ones through. */
    async restoreRequests() {
      activeRule = null;
      await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
    },
  };
}
