import { simpleParser } from 'mailparser';
import { startSmtpServer } from '../../dev/smtpServer.ts';

/** A real SMTP server on loopback that keeps what it receives. */
export class Mailbox {
  messages = [];
  /** The envelope recipients of every message, in order. */
  addresses = [];
  responseCodesByAddress = {};
  /** Runs after a message is received. The SMTP reply waits for it. */
  onMessage = () => undefined;

  async startServer() {
    const options = {
      onRcptTo: ({ address }, _session, callback) => {
        const responseCode = this.responseCodesByAddress[address];
        callback(responseCode && Object.assign(new Error('recipient refused'), { responseCode }));
      },
      onData: (stream, session, callback) =>
        this.receiveMessage(stream, session).then(() => callback(), callback),
    };
    this.smtpServer = await startSmtpServer(options, this.url && Number(new URL(this.url).port));
    this.url = this.smtpServer.url;
  }

  async stopServer() {
    await this.smtpServer?.stopServer();
    this.smtpServer = undefined;
  }

  async receiveMessage(stream, session) {
    this.messages.push(await simpleParser(stream));
    this.addresses.push(...session.envelope.rcptTo.map(({ address }) => address));
    await this.onMessage();
  }

  clearMessages() {
    this.messages = [];
    this.addresses = [];
  }

  /** Resolves when `messageCount` messages are received, with the function that sends the last SMTP reply. */
  holdReply(messageCount) {
    return new Promise((resolve) => {
      this.onMessage = async () => {
        if (this.messages.length < messageCount) return;
        this.onMessage = () => undefined;
        await new Promise((sendReply) => resolve(sendReply));
      };
    });
  }

  getUnsubscribePath(messageIndex = 0) {
    return new URL(this.messages[messageIndex].headers.get('list').unsubscribe.url).pathname;
  }
}
