/** Leaves requests for `pathname` unanswered, which holds a screen in its loading state. */
export function stallRequests(page, pathname) {
  return routeApiRequests(page, pathname, () => {})
}

/** Answers requests for `pathname` with an error that the app does not retry. */
export function failRequests(page, pathname) {
  return routeApiRequests(page, pathname, (route) =>
    route.fulfill({ status: 400, json: { message: 'Bad Request' } }),
  )
}

function routeApiRequests(page, pathname, handleRoute) {
  return page.route(
    (url) => url.pathname === pathname,
    (route) => (route.request().isNavigationRequest() ? route.continue() : handleRoute(route)),
  )
}
