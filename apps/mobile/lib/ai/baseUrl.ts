/** Accepts no credentials, query or fragment, and no backslash, which URL parsers read differently. */
const URL_PATTERN = /^(https?):\/\/([a-z\d._-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^\s?#\\]*)?$/i;
const MAX_PORT = 65_535;

const PRIVATE_HOST_NAME = /^(?:localhost|.+\.(?:localhost|local|internal|home\.arpa))$/;
/** Loopback, and unique local addresses. */
const PRIVATE_IPV6 = /^\[(?:::1|f[cd][a-f\d]{2}:.+)\]$/;
/** Leading zeros are excluded: resolvers read them as octal. */
const IPV4_OCTET = /^(?:0|[1-9]\d{0,2})$/;

function isPrivateIpv4(host: string): boolean {
  const octets = host.split('.');
  if (octets.length !== 4 || !octets.every((octet) => IPV4_OCTET.test(octet) && Number(octet) <= 255)) return false;
  const [first, second = 0] = octets.map(Number);
  return (
    first === 10 ||
    first === 127 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  );
}

function isPrivateHost(host: string): boolean {
  return PRIVATE_HOST_NAME.test(host) || PRIVATE_IPV6.test(host) || isPrivateIpv4(host);
}

/**
 * Returns the URL without a trailing slash or `/chat/completions`, with HTTPS when `input` has no scheme.
 * Returns null unless it is HTTPS, or HTTP on a private network address.
 */
export function normalizeBaseUrl(input: string): string | null {
  const url = input.includes('://') ? input.trim() : `https://${input.trim()}`;
  const [, scheme, host, port, path = ''] = URL_PATTERN.exec(url) ?? [];
  if (!scheme || !host || Number(port ?? 0) > MAX_PORT) return null;
  if (scheme.toLowerCase() === 'http' && !isPrivateHost(host.toLowerCase())) return null;

  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`.toLowerCase();
  return origin + path.replace(/(?:\/chat\/completions)?\/*$/i, '');
}
