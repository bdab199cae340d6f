import escapeHtml from 'escape-html';
import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import type { Dependencies } from '../../dependencies.ts';
import type { CampaignMessage } from '../../domain/campaignMessage.ts';
import type { DeliveryResult, FailureReason } from './schemas.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;
/** "Service not available" and "Authentication required" concern the session, whichever command gets them. */
const SESSION_RESPONSE_CODES = [421, 530];

export interface OutgoingMail {
  message: CampaignMessage;
  recipientEmail: string;
  replyToEmail: string | null;
  unsubscribeToken: string;
}

export interface Mailer {
  /** Never rejects. */
  sendMail: (mail: OutgoingMail) => Promise<DeliveryResult>;
  closeConnection: () => void;
}

function renderText(message: CampaignMessage, unsubscribeUrl: string): string {
  const signature = `${message.senderName}\n${message.signature}`.trim();
  return `${message.body}\n\n${signature}\n\n${message.footer}\n${message.unsubscribeLabel} <${unsubscribeUrl}>\n`;
}

function convertToHtml(text: string): string {
  return escapeHtml(text).replace(/\r\n|[\r\n]/g, '<br>');
}

function renderHtml(message: CampaignMessage, unsubscribeUrl: string): string {
  return `<div style="max-width:600px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
<p>${convertToHtml(message.body)}</p>
<p>${convertToHtml(message.senderName)}<br><span style="font-size:14px;color:#556377">${convertToHtml(message.signature)}</span></p>
<p style="margin-top:24px;padding-top:12px;border-top:1px solid #e2e8f0;font-size:13px;color:#556377">${convertToHtml(message.footer)}
<a href="${escapeHtml(unsubscribeUrl)}" style="color:#556377">${convertToHtml(message.unsubscribeLabel)}</a></p>
</div>`;
}

function composeMail({ publicUrl, mailFromAddress }: Dependencies, mail: OutgoingMail): SendMailOptions {
  const { message, replyToEmail } = mail;
  const unsubscribeUrl = `${publicUrl.replace(/\/$/, '')}/unsubscribe/${mail.unsubscribeToken}`;
  return {
    // The agent's own address in From would fail DMARC.
    from: { name: message.senderName, address: mailFromAddress },
    replyTo: replyToEmail === null ? undefined : { name: message.senderName, address: replyToEmail },
    to: { name: message.recipientName, address: mail.recipientEmail },
    subject: message.subject,
    text: renderText(message, unsubscribeUrl),
    html: renderHtml(message, unsubscribeUrl),
    list: { unsubscribe: unsubscribeUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}

function getFailureReason({ code, command, responseCode, permanent }: NodemailerError): FailureReason {
  // nodemailer refuses a malformed address before any SMTP command.
  if (code === 'EENVELOPE' && command === 'API') return 'rejected';
  const concernsOneMessage = command === 'RCPT TO' || command === 'DATA';
  if (!concernsOneMessage || responseCode === undefined || SESSION_RESPONSE_CODES.includes(responseCode))
    return 'smtp_unavailable';
  return permanent ? 'rejected' : 'deferred';
}

/** Opens one SMTP connection at the first message, and reuses it. */
export function createMailer(dependencies: Dependencies): Mailer {
  const transport = createTransport({
    url: dependencies.smtpUrl,
    pool: true,
    maxConnections: 1,
    // A requeue after a dropped connection could deliver the message twice.
    maxRequeues: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  async function sendMail(mail: OutgoingMail): Promise<DeliveryResult> {
    try {
      await transport.sendMail(composeMail(dependencies, mail));
      return { status: 'sent', reason: null };
    } catch (error) {
      const reason = getFailureReason(error as NodemailerError);
      if (reason === 'smtp_unavailable') dependencies.logger.error({ err: error }, 'SMTP session failed');
      return { status: 'failed', reason };
    }
  }

  return { sendMail, closeConnection: () => transport.close() };
}
