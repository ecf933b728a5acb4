import { randomUUID } from "node:crypto";
import { resolveAddress } from "../../services/addresses/resolveAddress.js";
import { addPublicRecord } from "../support/addPublicRecord.js";
import { createOwner, createUser } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

const resolveText = (text) => resolveAddress(server.database, text);
const resolveKey = async (text) => (await resolveText(text)).addressKey;
const addRecord = (address) => addPublicRecord(server.database, { address, zip: "97214" });

async function claimAsAnotherUser(address) {
  const claimant = await createUser(server);
  return claimant.post("/homes", { id: randomUUID(), address });
}

describe("an address with no public record", () => {
  test("is tidied and located by its ZIP", async () => {
    expect(await resolveText("12 n oak st apt 3 97214")).toMatchObject({
      address: "12 N Oak Street, Unit 3, Portland, OR 97214",
      zip: "97214",
      state: "OR",
      lat: expect.closeTo(45.51, 1),
      timeZone: "America/Los_Angeles",
      record: null,
    });
  });

  test("has one key whether its ZIP or its city is typed", async () => {
    expect(await resolveKey("12 Oak St 97214")).toBe(await resolveKey("12 Oak St, Portland, OR"));
  });

  test("has another key in another city", async () => {
    expect(await resolveKey("12 Oak St, Portland, OR")).not.toBe(
      await resolveKey("12 Oak St, Portland, ME"),
    );
  });

  test("keeps a typed town that shares its ZIP with a postal city", async () => {
    const { address } = await resolveText("12 oak st, wauwatosa, wi 53213");

    expect(address).toBe("12 Oak Street, Wauwatosa, WI 53213");
  });

  test.each(["12 Oak St", "12 Oak St, Portland", "Oak St 97214", "12, 97214"])(
    "is refused as incomplete when typed as %j",
    async (text) => {
      await expect(resolveText(text)).rejects.toMatchObject({
        status: 400,
        code: "address_incomplete",
        fieldErrors: { address: expect.any(String) },
      });
    },
  );
});

describe("one record per home", () => {
  test("each number of a range has the same key", async () => {
    await addRecord("168-170 Webster Ave");

    expect(await resolveKey("170 Webster Ave")).toBe(await resolveKey("168 Webster Avenue"));
  });

  test.each([
    ["in full", "20 Elm St", "20 Elm Street, Portland, OR", "20 elm st"],
    ["without its street type", "30 Fir St", "30 Fir, Portland, OR", "30 Fir Street"],
    ["as one number of a range", "40-42 Yew St", "42 Yew St 97214", "40 Yew St"],
  ])(
    "a home entered by hand %s stays claimed after its city is imported",
    async (_, publishedAddress, enteredAddress, laterAddress) => {
      await createOwner(server, { address: enteredAddress });
      await addRecord(publishedAddress);

      const response = await claimAsAnotherUser(laterAddress);

      expect(response.body.code).toBe("address_claimed");
    },
  );

  test("a home is claimed in every spelling of its ZIP or city", async () => {
    await createOwner(server, { address: "50 Ash St, Milwaukee, WI 53202" });

    const response = await claimAsAnotherUser("50 Ash Street, Milwaukee, Wisconsin");

    expect(response.body.code).toBe("address_claimed");
  });

  test("the same street address in another ZIP of the postal city is another home", async () => {
    await createOwner(server, { address: "60 Ash St, Milwaukee, WI 53202" });

    const response = await claimAsAnotherUser("60 Ash St, Wauwatosa, WI 53213");

    expect(response.status).toBe(200);
  });

  test("the home in the other ZIP stays claimed after the first one is erased", async () => {
    const { home } = await createOwner(server, { address: "70 Ash St 53202" });
    await createOwner(server, { address: "70 Ash St 53213" });
    await server.database.query("DELETE FROM homes WHERE id = $1", [home.id]);

    const response = await claimAsAnotherUser("70 Ash Street, Wauwatosa, WI 53213");

    expect(response.body.code).toBe("address_claimed");
  });

  test("a public record is one home whichever ZIP of its city is typed", async () => {
    await addPublicRecord(server.database, { address: "80 Ash St" });
    await createOwner(server, { address: "80 Ash St 97214" });

    const response = await claimAsAnotherUser("80 Ash St 97215");

    expect(response.body.code).toBe("address_claimed");
  });

  test("a claimed home inside a range does not claim the range", async () => {
    await addRecord("7-13 Grant St");
    await addRecord("9 Grant St");
    await createOwner(server, { address: "9 Grant St" });

    const response = await claimAsAnotherUser("7 Grant St");

    expect(response.status).toBe(200);
  });
});
