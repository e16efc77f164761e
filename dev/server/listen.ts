import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

/** Listens on this machine only, on a free port when `port` is 0, and returns the port. */
export async function listen(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

/** The preferred port if it is free, or else any free one. */
export async function freePort(preferred = 0): Promise<number> {
  const probe = createServer();
  const port = await listen(probe, preferred).catch(() => listen(probe));
  await once(probe.close(), "close");
  return port;
}
