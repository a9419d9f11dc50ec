import { CODE_LIFETIME_MINUTES } from '../../domain/accounts/schemas.js';
import { INVITATION_LIFETIME_DAYS } from '../../domain/staff/staffRules.js';

/** The e-mails and text messages that the server sends, by language. A text message has no subject. */
export const MESSAGE_TEXTS = {
  en: {
    buildCodeMessage: ({ code }) => ({
      subject: 'Your Baize code',
      text: `${code} is your Baize code. It works for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    }),
    buildInvitationMessage: ({ inviterName, chainName, identifier }) => ({
      subject: `Join ${chainName} on Baize`,
      text: `${inviterName} invited you to work at ${chainName}. Within ${INVITATION_LIFETIME_DAYS} days, open Baize, choose "One-time code" and enter ${identifier}.`,
    }),
  },
  zh: {
    buildCodeMessage: ({ code }) => ({
      subject: '您的 Baize 验证码',
      text: `${code} 是您的 Baize 验证码，${CODE_LIFETIME_MINUTES} 分钟内有效。请勿告诉他人。`,
    }),
    buildInvitationMessage: ({ inviterName, chainName, identifier }) => ({
      subject: `邀请您在 Baize 加入${chainName}`,
      text: `${inviterName}邀请您加入${chainName}。请在 ${INVITATION_LIFETIME_DAYS} 天内打开 Baize，选择“验证码”并输入 ${identifier}。`,
    }),
  },
};
