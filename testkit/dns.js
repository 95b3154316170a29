import { createSocket } from "node:dgram";
import { once } from "node:events";
import packet from "dns-packet";

const NO_SUCH_NAME = 3;

/**
 * A DNS server on loopback. `records` are dns-packet answers, such as `{ name, type: "A", data: "127.0.0.1" }`;
 * any other name does not exist. `asked` lists each question as "TYPE name".
 */
export const startDns = async (records = []) => {
  const asked = [];
  const socket = createSocket("udp4", (message, { port, address }) => {
    const { id, questions } = packet.decode(message);
    const [{ name, type }] = questions;
    asked.push(`${type} ${name}`);

    const named = records.filter((record) => record.name === name.toLowerCase());
    const flags = packet.RECURSION_AVAILABLE | (named.length === 0 ? NO_SUCH_NAME : 0);
    const answers = named.filter((record) => record.type === type);
    socket.send(packet.encode({ id, type: "response", flags, questions, answers }), port, address);
  });
  await once(socket.bind(0, "127.0.0.1"), "listening");

  return {
    server: `127.0.0.1:${socket.address().port}`,
    records,
    asked,
    stop: () => new Promise((resolve) => socket.close(resolve)),
  };
};
