/** Sends one datagram. The arguments are the payload in hex, the address and the port. */
import { createNodeUdpService } from '../../../dev/node/nodeUdpService';

const [payloadHex = '', address = '', port] = process.argv.slice(2);
// The caller runs this in a network namespace of the test, where every address is safe.
const udp = createNodeUdpService(() => true);
void udp.sendBroadcast(Buffer.from(payloadHex, 'hex'), address, Number(port));
