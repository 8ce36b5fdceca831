/** Returns the first message of each invalid field, by dotted field name. */
export function getFieldErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? []
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse())
}
