import { createApiClient, getBody } from "../support/apiClient.js";
import {
  createEmail,
  createEntry,
  createHome,
  createOwner,
  createPhoto,
  createUser,
  PASSWORD,
  readMailedCode,
} from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

const logIn = (email, password = PASSWORD) => server.guest.post("/auth/login", { email, password });

describe("e-mail address", () => {
  test("the sign-up code verifies it and keeps the password", async () => {
    const client = await createUser(server, { isEmailVerified: false });
    const code = await readMailedCode(server, client.user.email);

    const user = await getBody(client.post("/me/email/verification", { code }));

    expect(user).toMatchObject({ isEmailVerified: true, hasPassword: true });
  });

  test("an unverified one is corrected without the password", async () => {
    const client = await createUser(server, { isEmailVerified: false });
    const email = createEmail();

    await getBody(client.put("/me/email", { email }));

    expect(await server.readMail(email)).toHaveLength(1);
  });

  test("the code of the earlier address does not verify the new one", async () => {
    const client = await createUser(server, { isEmailVerified: false });
    const code = await readMailedCode(server, client.user.email);
    await client.put("/me/email", { email: createEmail() });

    expect((await client.post("/me/email/verification", { code })).status).toBe(403);
  });

  test("a verified one needs the password to change", async () => {
    const client = await createUser(server);

    expect((await client.put("/me/email", { email: createEmail() })).status).toBe(403);
  });

  test("a verified one is replaced once the new address is verified", async () => {
    const client = await createUser(server);
    const email = createEmail();
    await getBody(client.put("/me/email", { email, password: PASSWORD }));

    const code = await readMailedCode(server, email);
    const user = await getBody(client.post("/me/email/verification", { code }));

    expect(user).toMatchObject({ email, isEmailVerified: true, pendingEmail: null });
  });

  test("the holder of a mistyped new address cannot sign in to the account", async () => {
    const client = await createUser(server);
    const email = createEmail();
    await getBody(client.put("/me/email", { email, password: PASSWORD }));

    const code = await readMailedCode(server, email);
    const session = await getBody(server.guest.post("/auth/code/verify", { email, code }));

    expect(session.user.id).not.toBe(client.user.id);
  });

  test("a change to a taken address returns 409", async () => {
    const client = await createUser(server, { isEmailVerified: false });
    const { email } = (await createUser(server)).user;

    expect((await client.put("/me/email", { email })).body.code).toBe("email_taken");
  });
});

describe("password change", () => {
  test("returns 403 for a wrong current password", async () => {
    const client = await createUser(server);

    const response = await client.put("/me/password", {
      password: "wrong",
      newPassword: "a new password",
    });

    expect([response.status, response.body.code]).toEqual([403, "wrong_password"]);
  });

  test("revokes every token but the caller's", async () => {
    const client = await createUser(server);
    const otherPhone = createApiClient(server.url, (await getBody(logIn(client.user.email))).token);

    await client.put("/me/password", { password: PASSWORD, newPassword: "a new password" });

    expect((await client.get("/me")).status).toBe(200);
    expect((await otherPhone.get("/me")).status).toBe(401);
  });
});

describe("account deletion", () => {
  const deleteAccount = (client) => client.post("/me/deletion", { password: PASSWORD }).expect(204);

  test("returns 403 without the password or a code", async () => {
    const client = await createUser(server);

    expect((await client.post("/me/deletion", {})).status).toBe(403);
  });

  test("accepts a mailed code instead of the password", async () => {
    const client = await createUser(server);
    const code = await readMailedCode(server, client.user.email);

    await client.post("/me/deletion", { code });

    expect((await logIn(client.user.email)).status).toBe(401);
  });

  test("removes the photo files from storage", async () => {
    const owner = await createOwner(server);
    const photo = await createPhoto(owner);
    await createEntry(owner, { photoIds: [photo.id] });

    await deleteAccount(owner);
    await server.runJobs();

    expect(await server.dependencies.photoStorage.read(photo.storageKey)).toBeNull();
  });

  test("frees the address for another account", async () => {
    const owner = await createOwner(server);

    await deleteAccount(owner);

    const home = await createHome(await createUser(server), { address: owner.home.address });
    expect(home.address).toBe(owner.home.address);
  });

  test("keeps the chain head as a leaf with no home", async () => {
    const owner = await createOwner(server);
    const chain = await server.database.queryOne("SELECT * FROM home_chains WHERE home_id = $1", [
      owner.home.id,
    ]);

    await deleteAccount(owner);

    const leaf = await server.database.queryOne("SELECT * FROM home_chains WHERE leaf_index = $1", [
      chain.leafIndex,
    ]);
    expect(leaf).toEqual({ ...chain, homeId: null });
  });
});
