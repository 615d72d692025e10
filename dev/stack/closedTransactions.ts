import type { Firestore } from "firebase-admin/firestore";

/**
 * The SDK runs a transaction again when Firestore says that it "has expired". The emulator has other
 * words for one that it closed during a query, so the loser of a race would fail here and nowhere else.
 */
export function wordClosedTransactionsAsFirestoreDoes(db: Firestore): void {
  const run = db.runTransaction.bind(db);
  db.runTransaction = (work, options) =>
    run((transaction) => work(transaction).catch(reword), options);
}

function reword(error: Error): never {
  error.message = error.message.replace(
    "Transaction is invalid or closed",
    "The referenced transaction has expired",
  );
  throw error;
}
