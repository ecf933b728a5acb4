import { getBody } from "../support/apiClient.js";
import { createUser } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { expectError, PROFILE } from "./requestFactories.js";

const server = useTestServer();

async function putProfile(fields, userOptions = { role: "pro" }) {
  const client = await createUser(server, userOptions);
  return client.put("/pro/profile", { ...PROFILE, ...fields });
}

test("has no profile after sign-up", async () => {
  const pro = await createUser(server, { role: "pro" });

  expect(await getBody(pro.get("/pro/profile"))).toEqual({ profile: null });
});

test("stores the phone number in one form", async () => {
  const { body } = await putProfile({ phone: "+1 503.555.0142" });

  expect(body.profile.phone).toBe("(503) 555-0142");
});

test("accepts a street address as the base", async () => {
  const { body } = await putProfile({ base: "12 oak st, portland or 97214" });

  expect(body.profile.base).toMatch(/^12 Oak St.*, Portland, OR 97214$/);
});

test.each([
  ["phone", "555-0142", "invalid_phone"],
  ["base", "00000", "base_not_found"],
  ["trades", [], "invalid_request"],
])("returns 400 when %s is %j", async (fieldName, value, expectedCode) => {
  expectError(await putProfile({ [fieldName]: value }), 400, expectedCode);
});

test("returns 403 to an owner", async () => {
  expectError(await putProfile({}, { role: "owner" }), 403, "pro_role_required");
});

test("keeps the inbox closed until the e-mail address is verified", async () => {
  const pro = await createUser(server, { role: "pro", isEmailVerified: false });
  await getBody(pro.put("/pro/profile", PROFILE));

  expectError(await pro.get("/pro/requests"), 403, "email_not_verified");
});
