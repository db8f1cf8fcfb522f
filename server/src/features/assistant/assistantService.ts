import {
  getEffectivePlan,
  PLAN_LIMITS,
  redactContactData,
  type AssistantRequest,
  type AssistantResponse,
} from '@giebel/core';
import { eq } from 'drizzle-orm';
import { contacts } from '../../db/schema/records';
import type { User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { getQuotaPeriod } from '../account';
import type { AssistantClient } from './AssistantClient';
import { groundReply } from './groundReply';
import { IdAliases } from './IdAliases';
import { getInstructions } from './instructions';
import { buildModelInput } from './modelInput';
import { refundRequest, reserveRequest } from './quotaRepository';
import { listTools } from './tools';

type ServiceContext = RouteContext & { assistantClient: AssistantClient };

async function queryModel(
  { database, assistantClient }: ServiceContext,
  user: User,
  unredactedRequest: AssistantRequest,
): Promise<AssistantResponse> {
  const knownContacts = await database
    .select({ phone: contacts.phone, email: contacts.email })
    .from(contacts)
    .where(eq(contacts.userId, user.id));
  const request = redactContactData(unredactedRequest, knownContacts);
  const aliases = new IdAliases();
  const reply = await assistantClient.requestReply({
    instructions: getInstructions(user.aiWriteAllowed),
    input: JSON.stringify(buildModelInput(request, aliases)),
    tools: listTools(user.aiWriteAllowed),
  });
  return groundReply(reply, request.context, aliases, user.aiWriteAllowed);
}

/** Charges one request of the monthly quota, unless the model fails. */
export async function answerQuestion(
  context: ServiceContext,
  user: User,
  request: AssistantRequest,
): Promise<AssistantResponse> {
  const now = context.clock.now();
  const { month, resetsAt } = getQuotaPeriod(now);
  const quotaKey = { userId: user.id, month };
  const requestLimit =
    PLAN_LIMITS[getEffectivePlan(user, now)].monthlyAssistantRequestCount;
  if (!(await reserveRequest(context.database, quotaKey, requestLimit))) {
    throw new HttpError(
      'quota_exceeded',
      `All ${requestLimit} requests of ${month} are used; the quota resets at ${resetsAt}`,
    );
  }
  try {
    return await queryModel(context, user, request);
  } catch (error) {
    await refundRequest(context.database, quotaKey);
    throw error;
  }
}
