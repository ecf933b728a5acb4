import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDiskPhotoStorage } from "../../adapters/diskPhotoStorage.js";
import { testPhotoStorageContract } from "./photoStorageContract.js";

const directory = await mkdtemp(path.join(tmpdir(), "homestamp-storage-"));

afterAll(() => rm(directory, { recursive: true }));

testPhotoStorageContract(() => createDiskPhotoStorage({ directory }));
