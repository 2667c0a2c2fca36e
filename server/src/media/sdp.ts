/**
 * Removes a device's ICE candidates, so it cannot direct the server's packets at another
 * host. The server learns the device's address from its connectivity checks.
 */
export function removeCandidates(sdp: string): string {
  return sdp
    .split(/[\r\n]+/)
    .filter(line => !/candidate/i.test(line))
    .join('\r\n');
}

/** Adds a candidate for the address at which a NAT forwards `port` to the server. */
export function addPublicCandidate(sdp: string, address: string, port: number): string {
  return sdp.replace(
    /^a=candidate:/m,
    `a=candidate:99 1 UDP 1686052607 ${address} ${port} typ host\r\n$&`,
  );
}
