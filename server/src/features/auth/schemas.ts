import { z } from "zod";

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const tokenSchema = z.string().trim().min(1).max(8192);

export const credentialsSchema = z
  .discriminatedUnion("provider", [
    z.object({ provider: z.literal("email"), email: emailSchema, token: tokenSchema }),
    z.object({ provider: z.literal("google"), identityToken: tokenSchema }),
    z.object({
      provider: z.literal("apple"),
      identityToken: tokenSchema,
      nonce: tokenSchema,
      authorizationCode: tokenSchema,
    }),
  ])
  .meta({ id: "Credentials" });

export type Credentials = z.infer<typeof credentialsSchema>;
