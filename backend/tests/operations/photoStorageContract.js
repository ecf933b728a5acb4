import { randomBytes, randomUUID } from "node:crypto";

/** Defines the tests that every photo storage adapter must pass. */
export function testPhotoStorageContract(getStorage) {
  const createKey = (homeId = randomUUID()) => `${homeId}/${randomUUID()}`;

  test("reads the bytes that were written", async () => {
    const [key, bytes] = [createKey(), randomBytes(2_000_000)];

    await getStorage().write(key, bytes);

    expect(Buffer.compare(await getStorage().read(key), bytes)).toBe(0);
  });

  test("replaces the bytes of an existing key", async () => {
    const key = createKey();
    await getStorage().write(key, Buffer.from("first"));

    await getStorage().write(key, Buffer.from("second"));

    expect(String(await getStorage().read(key))).toBe("second");
  });

  test("reads null for a missing key", async () => {
    expect(await getStorage().read(createKey())).toBeNull();
  });

  test("deletes a key, also twice", async () => {
    const key = createKey();
    await getStorage().write(key, Buffer.from("photo"));

    await getStorage().delete(key);
    await getStorage().delete(key);

    expect(await getStorage().read(key)).toBeNull();
  });

  test("deletes the keys of one home only", async () => {
    const homeId = randomUUID();
    const keys = [createKey(homeId), createKey(homeId), createKey()];
    for (const key of keys) await getStorage().write(key, Buffer.from("photo"));

    await getStorage().deleteHome(homeId);

    const contents = await Promise.all(keys.map((key) => getStorage().read(key)));
    expect(contents.map(Boolean)).toEqual([false, false, true]);
  });

  test("deletes a home that has no photos", async () => {
    await expect(getStorage().deleteHome(randomUUID())).resolves.toBeUndefined();
  });
}
