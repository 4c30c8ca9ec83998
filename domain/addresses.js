// Whether a link leads to an address that only its own network can reach.

const PRIVATE_V4 =
  /^(?:(?:10|127)\.\d+|172\.(?:1[6-9]|2\d|3[01])|192\.168|169\.254|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_V6 = /^\[(?:::1\]|f[cd][\da-f]{2}:|fe80:)/;
const PRIVATE_NAME = /^[\w-]+$|\.(?:local|localhost|lan|internal|test|home\.arpa)$/;

export function isPrivateLink(link) {
  const { hostname } = new URL(link);
  return [PRIVATE_V4, PRIVATE_V6, PRIVATE_NAME].some((pattern) => pattern.test(hostname));
}
