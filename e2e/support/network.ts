import { getApiUrl } from './api';

/** `pathPattern` is a glob such as `/payments/*`, and matches any query string. */
function routeApiPath(page, pathPattern, handleRoute) {
  return page.route(`${getApiUrl()}${pathPattern}{,\\?*}`, handleRoute);
}

export function goOffline(page) {
  return page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

/** Leaves matching requests unanswered, which holds a screen in its loading state. */
export function suspendRequests(page, pathPattern) {
  return routeApiPath(page, pathPattern, () => undefined);
}

export function failRequests(page, pathPattern, status = 500, code = 'internal_error') {
  return routeApiPath(page, pathPattern, (route) =>
    route.fulfill({ status, json: { code, message: 'simulated failure', requestId: 'simulated' } }),
  );
}

/** Passes the server's JSON body through `transformBody`, for states that real data rarely reaches. */
export function transformResponses(page, pathPattern, transformBody) {
  return routeApiPath(page, pathPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

export function restoreRequests(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
