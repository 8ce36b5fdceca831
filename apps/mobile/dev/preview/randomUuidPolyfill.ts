// A browser defines crypto.randomUUID only in a secure context, which an http:// LAN address is not.
crypto.randomUUID ??= () =>
  `${generateHex(8)}-${generateHex(4)}-4${generateHex(3)}-8${generateHex(3)}-${generateHex(12)}`

function generateHex(digitCount: number): string {
  const bytes = crypto.getRandomValues(new Uint8Array(digitCount))
  return Array.from(bytes, (byte) => (byte % 16).toString(16)).join('')
}
