import { emptyPlatform } from "@tests/support/stack";

const invalidArgument = (words) =>
  Object.assign(new Error(`3 INVALID_ARGUMENT: ${words}`), { code: 3 });

function failOnce(error) {
  const work = jest.fn().mockRejectedValueOnce(error).mockResolvedValue("done");
  return emptyPlatform().db.runTransaction(work);
}

test("a transaction that the emulator has closed runs again, as it does on Firestore", async () => {
  await expect(failOnce(invalidArgument("Transaction is invalid or closed."))).resolves.toBe(
    "done",
  );
});

test("any other invalid argument ends a transaction", async () => {
  await expect(failOnce(invalidArgument("The value is too long."))).rejects.toThrow("too long");
});
