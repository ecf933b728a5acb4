import { readFileSync } from "node:fs";
import { insertUser } from "../../database/queries/userQueries.js";
import { hashPassword } from "../../services/accounts/passwords.js";
import { saveProProfile } from "../../services/pros/proProfile.js";

const TEST_ACCOUNTS_URL = new URL("../../../dev/testAccounts.json", import.meta.url);
const { pro: testAccount } = JSON.parse(readFileSync(TEST_ACCOUNTS_URL, "utf8"));

/** Fictional businesses in Portland. With three plumbers, the test login gets every plumbing job. */
export const SAMPLE_PROS = [
  [testAccount.email, "Riverside Plumbing", "97202", ["plumbing"]],
  ["drains@example.com", "Northwest Drain", "97217", ["plumbing"]],
  ["pipes@example.com", "Tabor Pipe Works", "97216", ["plumbing", "waterproofing"]],
  ["electrical@example.com", "Brightline Electric", "97212", ["electrical"]],
  ["hvac@example.com", "Cascade Air", "97206", ["hvac", "electrical"]],
  ["appliance@example.com", "Spin Cycle Repair", "97213", ["appliance", "hvac"]],
  ["roofing@example.com", "Fir Top Roofing", "97266", ["roofing"]],
  ["handyman@example.com", "Odd Jobs Crew", "97215", ["handyman", "windows_doors", "roofing"]],
  ["structural@example.com", "Bedrock Builders", "97219", ["structural", "waterproofing"]],
  ["pests@example.com", "Rose City Pest", "97211", ["pest_control"]],
].map(([email, name, base, trades], index) => ({
  email,
  profile: {
    businessName: `${name} (sample)`,
    // 555-0100 to 555-0199 are reserved for fiction.
    phone: `503-555-01${40 + index}`,
    licenseNumber: index % 3 === 0 ? `SAMPLE-${2041 + index}` : null,
    base,
    trades,
  },
}));

async function addPros(dependencies) {
  const { database, clock } = dependencies;
  const passwordHash = await hashPassword(testAccount.password);
  for (const { email, profile } of SAMPLE_PROS) {
    const account = { email, passwordHash, role: "pro", isEmailVerified: true };
    const user = await insertUser(database, { ...account, createdAt: clock.now() });
    await saveProProfile(dependencies, user, profile);
  }
}

export const proSample = { name: "pro", add: addPros };
