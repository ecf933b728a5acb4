import supertest from "supertest";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

test.each(["get", "head"])("%s /health returns 200 with no token", async (method) => {
  expect((await supertest(server.url)[method]("/health")).status).toBe(200);
});
