import { randomUUID } from "node:crypto";
import { deleteUserTokens } from "../../database/queries/tokenQueries.js";
import { deleteUser, updatePasswordHash } from "../../database/queries/userQueries.js";
import { commitDuringRequest } from "../support/commitDuringRequest.js";
import { createAddress, createEmail, createUser, PASSWORD } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

async function revokeCredentials(transaction, userId) {
  await updatePasswordHash(transaction, userId, null);
  await deleteUserTokens(transaction, userId);
}

const logIn = ({ user }) =>
  server.guest.post("/auth/login", { email: user.email, password: PASSWORD });
const changePassword = (client) =>
  client.put("/me/password", { password: PASSWORD, newPassword: "a new password" });
const changeEmail = (client) =>
  client.put("/me/email", { email: createEmail(), password: PASSWORD });

describe.each([
  ["the credentials are revoked", revokeCredentials],
  ["the account is deleted", deleteUser],
])("when %s while it runs", (_description, applyChange) => {
  test.each([
    ["a password sign-in", logIn],
    ["a password change", changePassword],
    ["an e-mail change", changeEmail],
  ])("%s returns 401", async (_operation, createRequest) => {
    const client = await createUser(server);

    const response = await commitDuringRequest(server, createRequest(client), (transaction) =>
      applyChange(transaction, client.user.id),
    );

    expect(response.status).toBe(401);
  });
});

test("POST /homes returns 404 when the account is deleted while it runs", async () => {
  const client = await createUser(server);
  const request = client.post("/homes", { id: randomUUID(), address: createAddress() });

  const response = await commitDuringRequest(server, request, (transaction) =>
    deleteUser(transaction, client.user.id),
  );

  expect(response.status).toBe(404);
});
