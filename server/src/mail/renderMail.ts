import type { MailMessage } from './mailer.js';

/** An e-mail that gives the client a code and the steps to use it. Every value is plain text. */
export interface MailContent {
  subject: string;
  greeting: string;
  introduction: string;
  codeLabel: string;
  code: string;
  codeCaption: string;
  steps: string[];
  notes: string[];
}

const SIGNATURE = 'Wrenfield Private Banking';
const FOOTER = 'We will never ask you to share your password or PIN, or send you a link to sign in.';

const SERIF_FONTS = "Georgia,'Times New Roman',serif";
const SANS_SERIF_FONTS = "-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";

function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderText(content: MailContent): string {
  const paragraphs = [
    content.greeting,
    content.introduction,
    `${content.codeLabel}: ${content.code}`,
    content.codeCaption,
    content.steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    ...content.notes,
    `${SIGNATURE}\n${FOOTER}`,
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

/** Uses a table and inline styles, which mail clients support most widely, and loads nothing remote. */
function renderHtml(content: MailContent): string {
  const steps = content.steps.map((step) => `<li style="margin-bottom:8px">${escapeHtml(step)}</li>`);
  const notes = content.notes.map((note) => `<p>${escapeHtml(note)}</p>`);
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F7FA">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:560px;color:#111827;font:15px/1.55 ${SANS_SERIF_FONTS}">
    <tr><td style="padding:24px;border-radius:16px 16px 0 0;background:#0B1B45;color:#FFFFFF;
      font:600 24px ${SERIF_FONTS}">Wrenfield</td></tr>
    <tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
      <h1 style="margin:0 0 20px;font:600 22px/1.3 ${SERIF_FONTS}">${escapeHtml(content.subject)}</h1>
      <p>${escapeHtml(content.greeting)}</p>
      <p>${escapeHtml(content.introduction)}</p>
      <div style="margin:24px 0;padding:20px 12px;border-radius:12px;background:#EBF1FF;text-align:center">
        <div style="color:#5B6474;font-size:13px">${escapeHtml(content.codeLabel)}</div>
        <div style="margin:6px 0;color:#1E40AF;font:600 20px Menlo,Consolas,monospace;
          letter-spacing:1px">${escapeHtml(content.code)}</div>
        <div style="color:#5B6474;font-size:13px">${escapeHtml(content.codeCaption)}</div>
      </div>
      <ol style="padding-left:22px">${steps.join('')}</ol>
      ${notes.join('')}
      <p style="margin-bottom:0">${SIGNATURE}</p>
    </td></tr>
    <tr><td style="padding:16px 24px;color:#5B6474;font-size:13px;text-align:center">${FOOTER}</td></tr>
  </table>
</body>
</html>`;
}

export function renderMail(to: string, content: MailContent): MailMessage {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
