import type {
  AssistantClient,
  ModelReply,
  ReplyArguments,
  ToolCall,
} from '../../../server/src/features/assistant';
import { proposeAction } from './actionRules';
import {
  answerDueToday,
  answerLastMessage,
  answerOverdue,
  answerPipeline,
  answerStalled,
  answerYield,
} from './answerRules';
import { reviseDraft, writeDraft } from './draftRules';
import { createRuleContext, type RuleContext } from './ruleContext';

type AnswerRule = (context: RuleContext) => ReplyArguments | undefined;

const ANSWER_RULES: [RegExp, AnswerRule][] = [
  [/draft|^write|^reply|entw[iue]rf|^schreib|^antworte/i, writeDraft],
  [/overdue|überfällig/i, answerOverdue],
  [/today|heute/i, answerDueToday],
  [/stall|stuck|stock/i, answerStalled],
  [/yield|rendite/i, answerYield],
  [/pipeline/i, answerPipeline],
];

function createReply(
  reply: ReplyArguments,
  ...actions: ToolCall[]
): ModelReply {
  return {
    text: '',
    toolCalls: [{ name: 'reply', arguments: reply }, ...actions],
  };
}

function replyToAction(
  { pickText }: RuleContext,
  action: ToolCall,
  isOffered: boolean,
): ModelReply {
  if (isOffered) {
    const answer = pickText(
      'I have prepared this change for you.',
      'Ich habe diese Änderung für Sie vorbereitet.',
    );
    return createReply({ answer }, action);
  }
  return createReply({
    answer: pickText(
      'To let me prepare changes, turn on “Allow assistant to edit” in Settings.',
      'Schalten Sie dafür in den Einstellungen „Änderungen erlauben“ ein.',
    ),
  });
}

/** Stands in for a language model: it reads the real prompt, and answers by keyword. */
export const ruleBasedClient: AssistantClient = {
  providerName: 'Giebel',
  async requestReply({ input, tools }) {
    const context = createRuleContext(JSON.parse(input));
    if (context.draftToRevise) {
      return createReply(reviseDraft(context.draftToRevise, context));
    }
    const action = proposeAction(context);
    if (action) {
      const isOffered = tools.some(({ name }) => name === action.name);
      return replyToAction(context, action, isOffered);
    }
    const applyRule =
      ANSWER_RULES.find(([pattern]) => pattern.test(context.question))?.[1] ??
      answerLastMessage;
    return createReply(
      applyRule(context) ?? {
        answer: context.pickText(
          'This development server answers by keyword. Ask about today, overdue tasks, the pipeline, yields or a property.',
          'Dieser Entwicklungsserver antwortet nach Stichworten. Fragen Sie nach heute, Überfälligem, der Pipeline, Renditen oder einem Objekt.',
        ),
      },
    );
  },
};
