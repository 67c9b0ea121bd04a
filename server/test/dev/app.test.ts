import supertest from "supertest";
import { expect, it } from "vitest";
import { createDevApp } from "../../dev/app.ts";
import { startTestServer } from "../support/server.ts";

const PREVIEW_ORIGIN = "http://localhost:8081";

const server = await startTestServer();
const app = createDevApp(server, server.inbox);

it("lists an address's mail, newest first", async () => {
  await server.mailer.sendMail({ to: "athlete@example.com", subject: "First", text: "1" });
  await server.mailer.sendMail({ to: "other@example.com", subject: "Other", text: "2" });
  await server.mailer.sendMail({ to: "athlete@example.com", subject: "Second", text: "3" });

  const response = await supertest(app).get("/dev/mail?to=Athlete@example.com");

  expect(response.body).toMatchObject([{ subject: "Second" }, { subject: "First" }]);
});

it("does not let a web page read the inbox", async () => {
  const response = await supertest(app).get("/dev/mail?to=athlete@example.com").set("Origin", PREVIEW_ORIGIN);

  expect(response.headers).not.toHaveProperty("access-control-allow-origin");
});

it("lists the test accounts", async () => {
  const response = await supertest(app).get("/dev/accounts");

  expect(response.body).toContainEqual({ id: "18-days", name: "Test Swimmer", description: expect.any(String) });
});

it("answers the browser preview's preflight request", async () => {
  const response = await supertest(app).options("/me").set({
    Origin: PREVIEW_ORIGIN,
    "Access-Control-Request-Method": "PATCH",
    "Access-Control-Request-Headers": "authorization",
  });

  expect(response.headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-headers": "authorization",
  });
});
