import { randomBytes } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { serializeTimestamp } from "../../adapters/ledger/proofCodec.js";
import { addOperations, createTimestamp } from "../../adapters/ledger/timestampTree.js";
import { createFakeBlockchain } from "./fakeBlockchain.js";

/**
 * Starts an OpenTimestamps calendar and an Esplora header source on one loopback port. It puts a
 * commitment in a block as soon as its upgrade is requested. Tests change that by setting `mode`:
 * "pending" responds to upgrades with 404, "down" to everything with 503, and "garbage" with text.
 * @param {{clock?: {now: () => Date}, port?: number, blockFile?: string}} [options]
 */
export async function startFakeCalendar({
  clock = { now: () => new Date() },
  port = 0,
  blockFile,
} = {}) {
  const blockchain = createFakeBlockchain(clock, blockFile);
  const calendar = { mode: "confirming", receivedDigests: [] };

  const app = express();
  app.use((request, response, next) => {
    if (calendar.mode === "down") response.sendStatus(503);
    else if (calendar.mode === "garbage") response.send("<html>Under maintenance</html>");
    else next();
  });
  app.use(createCalendarRoutes(calendar, blockchain), createHeaderRoutes(blockchain));

  const server = app.listen(port, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(calendar, {
    url,
    /** The argument of `createLedger` that selects this calendar. */
    ledgerSettings: { calendarUrls: [url], headerSourceUrl: url, isTestLedger: true },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  });
}

function createCalendarRoutes(calendar, blockchain) {
  const router = express.Router();

  router.post("/digest", express.raw({ type: () => true, limit: 64 }), (request, response) => {
    calendar.receivedDigests.push(request.body);
    const root = createTimestamp(request.body);
    const commitment = addOperations(root, [
      { name: "append", argument: randomBytes(16) },
      { name: "sha256" },
      { name: "prepend", argument: randomBytes(4) },
      { name: "append", argument: randomBytes(8) },
    ]);
    commitment.attestations.push({ type: "pending", calendarUrl: calendar.url });
    response.send(serializeTimestamp(root));
  });

  router.get("/timestamp/:commitment", (request, response) => {
    if (calendar.mode === "pending") {
      response.status(404).send("Pending confirmation in Bitcoin blockchain");
      return;
    }
    const root = createTimestamp(Buffer.from(request.params.commitment, "hex"));
    const merkleRoot = addOperations(root, [{ name: "sha256" }, { name: "sha256" }]);
    const height = blockchain.addBlock(merkleRoot.message);
    merkleRoot.attestations.push({ type: "bitcoin", height });
    response.send(serializeTimestamp(root));
  });

  return router;
}

function createHeaderRoutes(blockchain) {
  const sendText = (response, text) => (text ? response.send(text) : response.sendStatus(404));
  return express
    .Router()
    .get("/block-height/:height", (request, response) => {
      sendText(response, blockchain.getBlockHash(Number(request.params.height)));
    })
    .get("/block/:blockHash/header", (request, response) => {
      sendText(response, blockchain.findHeader(request.params.blockHash)?.toString("hex"));
    });
}
