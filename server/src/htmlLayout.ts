import { html } from "hono/html";

type Html = ReturnType<typeof html>;

/** One card in the app's colors. The styles are inline because mail clients drop style sheets. */
export async function renderHtmlCard(title: string, content: Html): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="margin: 0; padding: 32px 16px; background: #f4f4f7; color: #171923">
        <div role="main" style="max-width: 400px; margin: auto; font: 16px/1.5 system-ui, sans-serif">
          <div style="padding: 24px; border-radius: 20px; background: #ffffff">
            <p style="margin: 0; color: #4650cc; font-weight: 700">Earshape</p>
            <h1 style="margin: 8px 0; font-size: 24px; line-height: 1.25">${title}</h1>
            ${content}
          </div>
        </div>
      </body>
    </html>`;
  return page.toString();
}
