import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createZipStream } from "../../services/createZipStream.js";
import { createEntry, createJpeg } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  anchorNextDay,
  createAnchoredRecord,
  downloadBundleFiles,
  downloadFile,
  findById,
  verifyBundleFiles,
} from "./passportFactories.js";

const server = useTestServer();

function editJsonFile(files, name, edit) {
  const document = JSON.parse(files.get(name));
  edit(document);
  files.set(name, Buffer.from(JSON.stringify(document)));
}

function findFileName(files, pattern) {
  return [...files.keys()].find((name) => pattern.test(name));
}

describe("a bundle that withholds costs", () => {
  test("proves the dates that it shows", async () => {
    const { link, entry } = await createAnchoredRecord(server, {});
    const firstBlockTime = server.clock.now();
    await anchorNextDay(server);

    const { entries } = await verifyBundleFiles(server, await downloadBundleFiles(server, link));

    expect(findById(entries, entry)).toMatchObject({
      outcome: "authentic",
      parts: { summary: { fields: { date: entry.date } } },
      firstAnchor: { blockTime: firstBlockTime },
    });
  });

  test("has only a hash for each withheld part, and no photo", async () => {
    const { link, entry } = await createAnchoredRecord(server, {});

    const files = await downloadBundleFiles(server, link);

    const { summary: _summary, ...parts } = JSON.parse(files.get("record.json")).entries[entry.id];
    const withheldPart = { hash: expect.any(String) };
    expect(parts).toEqual({ description: withheldPart, cost: withheldPart, photos: withheldPart });
    expect(findFileName(files, /^photos/)).toBeUndefined();
  });
});

describe("a bundle edited after its download", () => {
  let record;
  let files;
  const getVerdict = async () => (await verifyBundleFiles(server, files)).verdict;

  beforeEach(async () => {
    record = await createAnchoredRecord(server);
    files = await downloadBundleFiles(server, record.link);
  });

  test("is altered with a changed date", async () => {
    editJsonFile(files, "record.json", ({ entries }) => {
      entries[record.entry.id].summary.fields.date = "2020-01-01";
    });

    expect((await getVerdict()).reason).toBe("mismatch");
  });

  test("is altered with a replaced photo", async () => {
    files.set(findFileName(files, /^photos/), await createJpeg({ color: "red" }));

    expect((await getVerdict()).reason).toBe("mismatch");
  });

  test("is not authentic with no anchors", async () => {
    editJsonFile(files, "record.json", (document) => (document.anchors = []));

    expect((await getVerdict()).reason).toBe("no_anchor");
  });

  test("is refused with a back-dated checkpoint", async () => {
    editJsonFile(
      files,
      findFileName(files, /^checkpoints.*json$/),
      (checkpoint) => (checkpoint.date = "2020-01-01"),
    );

    await expect(getVerdict()).rejects.toThrow("no block attests");
  });

  test("is refused when it presents a test anchor as a Bitcoin anchor", async () => {
    editJsonFile(files, "record.json", ({ anchors }) => (anchors[0].isTestLedger = false));

    await expect(getVerdict()).rejects.toThrow("no block attests");
  });

  test("is refused when it withholds an entry's summary", async () => {
    editJsonFile(
      files,
      "record.json",
      ({ entries }) => (entries[record.entry.id].summary = { hash: "00" }),
    );

    await expect(getVerdict()).rejects.toThrow("invalid entries field");
  });

  test("is refused with no proof file", async () => {
    files.delete(findFileName(files, /\.ots$/));

    await expect(getVerdict()).rejects.toThrow("is not in the bundle");
  });
});

describe("verify:bundle", () => {
  let directory;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), "homestamp-bundle-"));
  });

  afterAll(() => rm(directory, { recursive: true }));

  /** Runs the command with an empty environment, so it has no database address. */
  async function runCommand(zipContent) {
    const zipPath = path.join(directory, "bundle.zip");
    await writeFile(zipPath, zipContent);
    const scriptPath = path.join(import.meta.dirname, "../../cli/verifyBundle.js");
    const commandArguments = [scriptPath, zipPath, "--header-source", server.calendar.url];
    return new Promise((resolve) => {
      execFile(process.execPath, commandArguments, { env: {} }, (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
      );
    });
  }

  test("exits with 0 for an authentic bundle and names the test ledger", async () => {
    const { link } = await createAnchoredRecord(server);

    const { exitCode, output } = await runCommand(await downloadFile(server, link, "bundle.zip"));

    expect(exitCode).toBe(0);
    expect(output).toMatch(/Test ledger.*\nAuthentic — Matches anchor of January 10, 2027\n$/);
  });

  test("exits with 1 for a record with a newer entry", async () => {
    const { owner, link } = await createAnchoredRecord(server);
    await createEntry(owner);

    const { exitCode, output } = await runCommand(await downloadFile(server, link, "bundle.zip"));

    expect(exitCode).toBe(1);
    expect(output).toContain("1 newer entry isn't anchored yet.");
  });

  test("exits with 2 for a file that is not a ZIP archive", async () => {
    expect(await runCommand("not a ZIP archive")).toEqual({
      exitCode: 2,
      output: expect.stringMatching(/^Not verified/),
    });
  });

  test("accepts a bundle that was extracted and compressed again in a directory", async () => {
    const { link } = await createAnchoredRecord(server);
    const files = await downloadBundleFiles(server, link);
    const nestedFiles = [...files].map(([name, content]) => ({ name: `proof/${name}`, content }));

    expect((await runCommand(createZipStream(nestedFiles))).exitCode).toBe(0);
  });
});
