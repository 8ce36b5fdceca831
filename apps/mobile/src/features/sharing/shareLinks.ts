const SHARE_URL_PATTERN = /^(?:https?:\/\/[^/]+)?\/share(\/(?:events|weekends|guides)\/[\w-]+)/

/** `routePath` is the record's route in the app, such as "/events/{id}". */
export function buildShareUrl(publicUrl: string, routePath: string): string {
  return `${publicUrl}/share${routePath}`
}

/** Maps a share URL to its route. Any other `path`, such as a `tidings://` URL, is unchanged. */
export function resolveIncomingLink({ path }: { path: string }): string {
  return SHARE_URL_PATTERN.exec(path)?.[1] ?? path
}
