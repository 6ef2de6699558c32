import { PASSWORD_LENGTH } from '@sqo/domain/accounts';
import escape from 'escape-html';

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Study Question Organizer</title>
<style>
  :root { color-scheme: light dark; --ground: #fff; --ink: #10242b; --accent: #006b7d; --danger: #b3261e }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0c1417; --ink: #e7f0f2; --accent: #5ccbdc; --danger: #ff9a90 }
  }
  body { font: 1.0625rem/1.4 system-ui, sans-serif; background: var(--ground); color: var(--ink) }
  main { max-width: 24rem; margin: 12vh auto; padding: 0 12px; overflow-wrap: anywhere }
  label, button, small { font-weight: 600 }
  small { color: var(--accent) }
  input, button { box-sizing: border-box; width: 100%; margin-top: 8px; padding: 14px; border-radius: 8px; font-size: inherit }
  input { border: 1px solid; background: none; color: inherit }
  button { border: 0; background: var(--accent); color: var(--ground) }
  [role=alert] { color: var(--danger) }
</style>
<main><small>Study Question Organizer</small><h1>${title}</h1>${content}</main>
</html>`;
}

export function resetForm(code: string, error = ''): string {
  return page(
    'Choose a new password',
    `<form method="post" action="reset">
  <input type="hidden" name="code" value="${escape(code)}">
  <label>New password
    <input type="password" name="password" autocomplete="new-password" minlength="${PASSWORD_LENGTH.min}" required autofocus>
  </label>
  <p role="alert">${escape(error)}</p>
  <button>Set password</button>
</form>`,
  );
}

export const RESET_DONE = page(
  'Password changed',
  '<p>Go back to the app and sign in with your new password. Your phones were signed out, and they keep what they had saved.</p>',
);

export const RESET_EXPIRED = page(
  'This link no longer works',
  '<p>It has expired or was used already. Ask for a new one on the sign-in screen.</p>',
);
