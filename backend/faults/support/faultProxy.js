import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A loopback TCP proxy in front of `targetUrl`. `setMode` makes the target look "up", "down"
 * (connections are reset) or "hanging" (connections are accepted and never answered).
 */
export async function startFaultProxy(targetUrl) {
  const { protocol, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = "up";
  let refusedCount = 0;

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket)).on("error", () => socket.destroy());
    if (mode !== "up") refusedCount += 1;
    if (mode === "down") socket.resetAndDestroy();
    if (mode !== "up") return;
    const target = connect(port, "127.0.0.1").on("error", () => socket.destroy());
    socket.on("close", () => target.destroy());
    socket.pipe(target).pipe(socket);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const closeSockets = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `${protocol}//127.0.0.1:${server.address().port}`,
    /** The connections that met a fault since the last `setMode`. */
    getRefusedCount: () => refusedCount,
    setMode(nextMode) {
      mode = nextMode;
      refusedCount = 0;
      closeSockets();
    },
    async close() {
      closeSockets();
      await once(server.close(), "close");
    },
  };
}
