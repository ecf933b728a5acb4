import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createStores } from "../../adapters/stores/createStores.js";
import { createAppleSigner } from "./appleSigner.js";

let temporaryDirectory;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), "homestamp-stores-"));
});
afterAll(() => rm(temporaryDirectory, { recursive: true }));

test("creates no store without settings", () => {
  expect(createStores({})).toEqual({});
});

test("refuses a root certificate other than Apple Root CA - G3", async () => {
  const { rootCertificate, ...appSettings } = (await createAppleSigner()).storeSettings;
  const rootCertificatePath = path.join(temporaryDirectory, "root.der");
  await writeFile(rootCertificatePath, rootCertificate.raw);

  const settings = { apple: { ...appSettings, rootCertificatePath } };

  expect(() => createStores(settings)).toThrow("must be Apple Root CA - G3");
});
