import { randomUUID } from "node:crypto";
import { and, eq, type SQL } from "drizzle-orm";
import type { VerifiedIdentity } from "../../adapters/identityVerifier/identityVerifier.ts";
import type { Database, Transaction } from "../../database/connection.ts";
import { isDuplicateKeyError } from "../../database/errors.ts";
import { identities, users, type IdentityRow } from "../../database/schema/accounts.ts";

type Identity = VerifiedIdentity & Pick<IdentityRow, "provider">;

/** Returns the id of the user that `identity` belongs to. */
export async function findOrCreateUser(database: Database, identity: Identity, now: Date): Promise<string> {
  try {
    return await database.transaction((transaction) => resolveIdentity(transaction, identity, now));
  } catch (error) {
    if (!isDuplicateKeyError(error)) throw error;

    // A concurrent first sign-in has committed the same identity, which the next attempt finds.
    return findOrCreateUser(database, identity, now);
  }
}

async function resolveIdentity(transaction: Transaction, identity: Identity, now: Date): Promise<string> {
  const { provider, subject, refreshToken } = identity;

  const [stored] = await transaction.select().from(identities).where(matchIdentity(identity));
  if (stored) {
    if (refreshToken) await transaction.update(identities).set({ refreshToken }).where(matchIdentity(identity));
    return stored.userId;
  }

  const userId = await resolveOwner(transaction, identity, now);
  await transaction.insert(identities).values({ provider, subject, userId, refreshToken });

  return userId;
}

/** A new provider identity joins the account of its email address only when the provider vouches for that address. */
async function resolveOwner(transaction: Transaction, identity: Identity, now: Date): Promise<string> {
  const { provider, email, isEmailAuthoritative } = identity;
  if (provider !== "email" && email !== null && isEmailAuthoritative) {
    return resolveIdentity(transaction, { ...identity, provider: "email", subject: email, refreshToken: null }, now);
  }

  const id = randomUUID();
  await transaction.insert(users).values({ id, email, secondarySports: [], createdAt: now });

  return id;
}

function matchIdentity({ provider, subject }: Identity): SQL | undefined {
  return and(eq(identities.provider, provider), eq(identities.subject, subject));
}
