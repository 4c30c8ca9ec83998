// The address at which phones reach this server: the start of every QR link.
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = [undefined, '0.0.0.0', '::'];
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|tailscale|u?tun|wg|zt)/i;

// A container's bridge or a VPN is no use to a phone in the room, so those come last.
function lanAddress(interfaces) {
  const [nearest] = Object.entries(interfaces)
    .sort(([a], [b]) => VIRTUAL_INTERFACE.test(a) - VIRTUAL_INTERFACE.test(b))
    .flatMap(([, addresses]) => addresses)
    .filter(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  return nearest?.address ?? '127.0.0.1';
}

export function defaultPublicUrl(host, port, interfaces = networkInterfaces()) {
  const name = EVERY_INTERFACE.includes(host) ? lanAddress(interfaces) : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}
