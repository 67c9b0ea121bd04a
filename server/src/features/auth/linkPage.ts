import { createHash } from "node:crypto";
import { z } from "zod";
import type { ResponseFormat } from "../../http/responses.ts";

// The token is in the URL's fragment, which only a script in the browser can read.
const SCRIPT = `
  const token = new URLSearchParams(location.hash.slice(1)).get("token");
  document.getElementById(token ? "complete" : "incomplete").hidden = false;
  if (token) document.getElementById("open").href = "warmdown://sign-in-link?token=" + encodeURIComponent(token);
`;

const STYLE = `
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; text-align: center;
    font: 17px/1.5 system-ui, sans-serif; color: #a8a59d; background: radial-gradient(at top, #232016, #000 60%) #000; }
  main { max-width: 21rem; padding: 24px; }
  header { color: #d4af37; font-size: 13px; font-weight: 600; letter-spacing: 0.2em; text-transform: uppercase; }
  h1 { margin: 12px 0 28px; color: #f5f3ee; font: 34px/1.15 Georgia, serif; }
  a { display: block; padding: 15px; border-radius: 14px; background: #d4af37; color: #000; font-weight: 600;
    text-decoration: none; }
  a:active { opacity: 0.8; }
  p { margin-top: 24px; font-size: 15px; }
`;

export const LINK_PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sign in to Warmdown</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <header>Warmdown</header>
      <section id="complete" hidden>
        <h1>One tap to sign in</h1>
        <a id="open">Open Warmdown</a>
        <p>Not on the phone that has the app? Open the email there, or paste its link into the app.</p>
      </section>
      <section id="incomplete" hidden>
        <h1>This link is incomplete</h1>
        <p>Open it from the email again, or ask for a new one in the app.</p>
      </section>
      <noscript><p>Copy the link from the email and paste it into the app.</p></noscript>
    </main>
    <script>${SCRIPT}</script>
  </body>
</html>
`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getHashSource(SCRIPT)}`,
  `style-src ${getHashSource(STYLE)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

export const LINK_PAGE_RESPONSE: ResponseFormat<string> = {
  documentation: { 200: { description: "Success", content: { "text/html": { schema: z.string() } } } },
  sendResult: (response, html) => response.set("Content-Security-Policy", CONTENT_SECURITY_POLICY).send(html),
};

function getHashSource(inlineContent: string): string {
  return `'sha256-${createHash("sha256").update(inlineContent).digest("base64")}'`;
}
