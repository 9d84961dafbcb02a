import { CODE_LENGTH } from '../../../schemas/api/auth';

const STYLE = `
  body { margin: 0; padding: 24px 16px; background: #f4ece4; color: #21160f; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 420px; margin: 6vh auto; padding: 24px; border-radius: 22px; background: #fffcf9; overflow-wrap: anywhere; }
  h1 { margin-top: 0; font-size: 24px; line-height: 1.2; }
  p { color: #6b5b50; }
  label { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 52px; margin-top: 8px; padding: 0 16px; font: inherit; }
  input { border: 1px solid #6b5b50; border-radius: 14px; }
  button { margin-top: 16px; border: 0; border-radius: 26px; background: #c2410c; color: #fff; font-weight: 700; }
  [role="alert"] { color: #c62828; }
  .danger { background: #c62828; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderPage(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en-GB">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLE}</style>
      <main><h1>${title}</h1>${content}</main>
    </html>`;
}

function renderError(errorText?: string): string {
  return errorText ? `<p role="alert">${escapeHtml(errorText)}</p>` : '';
}

export function renderEmailPage(email = '', errorText?: string): string {
  return renderPage(
    'Delete your Emberfly account',
    `<p>This deletes your e-mail address, passkeys, saved designs, photos and AI art from our
      servers straight away. It can't be undone.</p>
    <p>We keep a scrambled record that your trial was used, and the store's purchase number, so
      you can restore Pro later.</p>
    <form method="post" action="/account/delete">
      <label>E-mail
        <input name="email" type="email" autocomplete="email" value="${escapeHtml(
          email,
        )}" required>
      </label>
      ${renderError(errorText)}
      <button>Send me a code</button>
    </form>`,
  );
}

export function renderCodePage(email: string, errorText?: string): string {
  return renderPage(
    'Confirm with your code',
    `<p>We sent a ${CODE_LENGTH}-digit code to ${escapeHtml(email)}.</p>
    <form method="post" action="/account/delete/confirm">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label>Code
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required>
      </label>
      ${renderError(errorText)}
      <button class="danger">Delete my account</button>
    </form>`,
  );
}

export function renderDeletedPage(email: string): string {
  return renderPage(
    'Account deleted',
    `<p>Emberfly no longer has an account for ${escapeHtml(email)}.</p>
    <p>To remove the designs on your phone as well, delete the app.</p>`,
  );
}
