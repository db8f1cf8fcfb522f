/**
 * - opened: another app has taken over, and will report nothing.
 * - completed: the user has finished without leaving Giebel.
 * - dismissed: the user has cancelled a system prompt.
 * - failed: no app accepted the request.
 */
export type HandOffResult = 'opened' | 'completed' | 'dismissed' | 'failed';

export interface MessageContent {
  subject: string;
  body: string;
}

/** Hands a call or a message to another app. Each phoneNumber is in E.164 form. No method rejects. */
export interface ExternalApps {
  dialNumber(phoneNumber: string): Promise<HandOffResult>;
  composeMail(email: string, content: MessageContent): Promise<HandOffResult>;
  composeSms(phoneNumber: string, body: string): Promise<HandOffResult>;
  composeWhatsApp(phoneNumber: string, body: string): Promise<HandOffResult>;
  shareMessage(content: MessageContent): Promise<HandOffResult>;
}
