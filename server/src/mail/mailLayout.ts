import Handlebars from 'handlebars';
import { getTranslator, type Language } from '../localization/translator.js';
import type { MailMessage } from './mailer.js';

/** All strings are plain text. The HTML template escapes them. */
export interface MailContent {
  language: Language;
  subject: string;
  heading: string;
  introduction: string;
  /** A red label above the heading, for a fault. */
  faultLabel?: string;
  facts?: { label: string; value: string }[];
  steps?: { title: string; timing: string; description: string }[];
  action?: { label: string; url: string };
  paragraphs: string[];
  /** Why the recipient gets this mail. */
  footer: string;
}

const COLORS = {
  header: '#0B3640',
  headerAccent: '#4CC7D4',
  background: '#F2F5F6',
  surface: '#FFFFFF',
  text: '#10242B',
  textSecondary: '#52676E',
  border: '#DCE4E6',
  primary: '#0A7683',
  primaryContainer: '#E0F1F3',
  fault: '#BE2620',
  faultContainer: '#FDE6E4',
};

const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

// Mail clients support little more than tables and inline styles, and most block images.
const renderHtml = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${COLORS.background}">
<table ${TABLE_ATTRIBUTES} style="max-width:560px;margin:0 auto;color:${COLORS.text};font:16px/24px 'IBM Plex Sans','Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
  <tr><td style="padding:20px 24px;border-radius:12px 12px 0 0;border-bottom:3px solid ${COLORS.headerAccent};background:${COLORS.header};color:${COLORS.surface};font-size:22px;font-weight:600">Rotorvia</td></tr>
  <tr><td style="padding:28px 24px 12px;border:1px solid ${COLORS.border};border-top:0;border-radius:0 0 12px 12px;background:${COLORS.surface}">
    {{#if faultLabel}}
    <p style="margin:0 0 12px"><span style="padding:4px 10px;border-radius:6px;background:${COLORS.faultContainer};color:${COLORS.fault};font-size:14px;font-weight:600">{{faultLabel}}</span></p>
    {{/if}}
    <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:600">{{heading}}</h1>
    <p style="margin:0 0 20px">{{introduction}}</p>
    {{#if facts}}
    <table ${TABLE_ATTRIBUTES} style="margin-bottom:20px;border-top:1px solid ${COLORS.border}">
      {{#each facts}}
      <tr>
        <td style="padding:12px 12px 12px 0;border-bottom:1px solid ${COLORS.border};color:${COLORS.textSecondary};white-space:nowrap">{{label}}</td>
        <td align="right" style="padding:12px 0;border-bottom:1px solid ${COLORS.border};font-weight:600">{{value}}</td>
      </tr>
      {{/each}}
    </table>
    {{/if}}
    {{#each steps}}
    <table ${TABLE_ATTRIBUTES} style="margin-bottom:20px"><tr>
      <td width="44" valign="top"><div style="width:32px;border-radius:16px;background:${COLORS.primaryContainer};color:${COLORS.primary};font-weight:600;line-height:32px;text-align:center">{{number}}</div></td>
      <td>
        <div style="font-weight:600">{{title}}</div>
        <div style="color:${COLORS.primary};font-size:14px">{{timing}}</div>
        <div style="color:${COLORS.textSecondary}">{{description}}</div>
      </td>
    </tr></table>
    {{/each}}
    {{#with action}}
    <p style="margin:0 0 20px"><a href="{{url}}" style="display:inline-block;padding:14px 24px;border-radius:8px;background:${COLORS.primary};color:${COLORS.surface};font-weight:600;text-decoration:none">{{label}}</a></p>
    {{/with}}
    {{#each paragraphs}}
    <p style="margin:0 0 16px">{{this}}</p>
    {{/each}}
    {{#if action}}
    <p style="margin:0 0 16px;color:${COLORS.textSecondary};font-size:14px;line-height:20px">{{linkHint}}<br><span style="word-break:break-all">{{action.url}}</span></p>
    {{/if}}
  </td></tr>
  <tr><td style="padding:16px 24px;color:${COLORS.textSecondary};font-size:13px;line-height:18px">{{footer}}</td></tr>
</table>
</body>
</html>`);

function renderText(content: MailContent): string {
  const { facts = [], steps = [], action } = content;
  const blocks = [
    content.heading,
    content.introduction,
    ...facts.map(({ label, value }) => `${label}\n  ${value}`),
    ...steps.map(
      (step, index) => `${index + 1}. ${step.title} (${step.timing})\n${step.description}`,
    ),
    ...(action ? [`${action.label}\n${action.url}`] : []),
    ...content.paragraphs,
    `-- \nRotorvia\n${content.footer}`,
  ];
  return `${blocks.join('\n\n')}\n`;
}

export function renderMail(content: MailContent): Omit<MailMessage, 'to'> {
  const html = renderHtml({
    ...content,
    steps: content.steps?.map((step, index) => ({ ...step, number: index + 1 })),
    linkHint: getTranslator(content.language)('mail.linkHint'),
  });
  return { subject: content.subject, text: renderText(content), html };
}
