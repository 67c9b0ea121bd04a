import { eq } from "drizzle-orm";
import type { Mail } from "../../adapters/mailer/mailer.ts";
import type { AppDependencies } from "../../app.ts";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { signInTokens } from "../../database/schema/accounts.ts";
import { ApiError } from "../../http/errors.ts";
import { generateToken, hashSecret } from "./tokens.ts";

const LINK_LIFETIME_MINUTES = 15;

/** Never reads the users table, so neither the response nor its timing reveals whether `email` has an account. */
export async function sendSignInLink(dependencies: AppDependencies, email: string, clientIp: string): Promise<void> {
  const { database, clock, rateLimiter, mailer, publicUrl } = dependencies;
  await rateLimiter.consumePoint("signInMailsPerIp", clientIp);
  await rateLimiter.consumePoint("signInMailsPerAddress", email);

  const token = generateToken();
  const expiresAt = addMilliseconds(clock.getNow(), LINK_LIFETIME_MINUTES * MINUTE_MS);
  await database.insert(signInTokens).values({ tokenHash: hashSecret(token), email, expiresAt });

  try {
    // Browsers do not send the fragment, which keeps the token out of proxy logs.
    await mailer.sendMail(buildSignInMail(email, `${publicUrl}/auth/link#token=${token}`));
  } catch (cause) {
    await rateLimiter.refundPoint("signInMailsPerAddress", email);
    throw new ApiError("service_unavailable", "mail server is unavailable", { cause });
  }
}

/** Marks `token` as used. A token that was sent to another address than `email` is refused and stays usable. */
export async function consumeSignInToken(
  { database, clock }: AppDependencies,
  email: string,
  token: string,
): Promise<void> {
  const now = clock.getNow();
  const hasTokenHash = eq(signInTokens.tokenHash, hashSecret(token));

  await database.transaction(async (transaction) => {
    const [row] = await transaction.select().from(signInTokens).where(hasTokenHash).for("update");
    if (row?.email !== email) throw new ApiError("sign_in_link_invalid", "token was not issued for this email address");
    if (row.usedAt) throw new ApiError("sign_in_link_used", "token has already been used");
    if (row.expiresAt <= now) {
      throw new ApiError("sign_in_link_expired", `token is older than ${LINK_LIFETIME_MINUTES} minutes`);
    }

    await transaction.update(signInTokens).set({ usedAt: now }).where(hasTokenHash);
  });
}

function buildSignInMail(to: string, link: string): Mail {
  const paragraphs = [
    "Open this link on your phone to sign in to Warmdown:",
    link,
    `It works once, for ${LINK_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
  ];

  return { to, subject: "Your Warmdown sign-in link", text: paragraphs.join("\n\n") };
}
