import { buildMagicPacket } from '@unlatch/protocol';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { sendMagicPacket } from '../sendMagicPacket';

test('a UDP socket receives the packet unchanged', async () => {
  const receiver = createSocket('udp4');
  await once(receiver.bind(0, '127.0.0.1'), 'listening');
  const packet = buildMagicPacket('AA:BB:CC:DD:EE:FF');
  const [[receivedPacket]] = await Promise.all([
    once(receiver, 'message'),
    sendMagicPacket(packet, '127.0.0.1', receiver.address().port),
  ]);
  receiver.close();
  expect(receivedPacket).toEqual(packet);
});
