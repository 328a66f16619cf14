import { reportReplyEndpoint } from '@travel-safety/domain/api/assistant';
import { getEmergencyGuidance } from '@travel-safety/domain/assistant/emergency-guidance';
import type { EmergencyKind } from '@travel-safety/domain/assistant/emergency-kind';
import type { ReplyAction } from '@travel-safety/domain/assistant/reply-action';
import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { createEntitlementStore } from '../entitlement-store';
import { createSettingsStore } from '../settings-store';
import { createSosStore } from '../sos-store';
import { type Exchange, EXCHANGES_KEY, MAX_SAVED_EXCHANGES, type Reply } from './chat-history';
import { createConsentStore } from './consent-store';
import { createQuotaStore } from './quota-store';
import { sendQuestion } from './send-question';

const EMERGENCY_CALL_ACTION: ReplyAction = {
  kind: 'dial',
  target: EMERGENCY_NUMBER,
  label: EMERGENCY_NUMBER,
};

interface ChatState {
  /** Oldest first. */
  exchanges: Exchange[];
  pendingId: string | null;
  /** Whether the latest request was refused for its rate. */
  isRateLimited: boolean;
  /** Answers on the phone, with no quota, consent or network. */
  answerEmergency(text: string, kind: EmergencyKind): void;
  askQuestion(text: string): Promise<void>;
  /** Resolves to whether the server received the report. */
  reportReply(exchange: Exchange): Promise<boolean>;
  clearHistory(): void;
}

export function createChatStore(context: AppContext): StoreApi<ChatState> {
  const { api, clock, deviceStore, random, getStore } = context;
  return createStore<ChatState>()((set, get) => {
    function saveExchanges(allExchanges: Exchange[]): void {
      const exchanges = allExchanges.slice(-MAX_SAVED_EXCHANGES);
      set({ exchanges });
      deviceStore.write(EXCHANGES_KEY, exchanges);
    }

    function saveReply(id: string, reply: Reply): void {
      saveExchanges(
        get().exchanges.map((exchange) => (exchange.id === id ? { ...exchange, reply } : exchange)),
      );
    }

    function createExchange(text: string, id = random.createUuid()): Exchange {
      const { lang } = getStore(createSettingsStore).getState();
      return { id, text, lang, createdAtMs: clock.now().getTime(), reply: null };
    }

    return {
      exchanges: deviceStore.read(EXCHANGES_KEY) ?? [],
      pendingId: null,
      isRateLimited: false,

      answerEmergency(text, kind) {
        getStore(createSosStore).getState().setHighlighted(true);
        const exchange = createExchange(text);
        const reply = {
          text: getEmergencyGuidance(kind, exchange.lang),
          isEmergency: true,
          actions: [],
          isReported: false,
        };
        saveExchanges([...get().exchanges, { ...exchange, reply }]);
      },

      async askQuestion(text) {
        if (get().pendingId || !getStore(createConsentStore).getState().hasConsent) return;
        // A repeated question keeps its id, so it counts once even if only the response was lost.
        const unanswered = get().exchanges.find((exchange) => !exchange.reply && exchange.text === text);
        const exchange = createExchange(text, unanswered?.id);
        set({ pendingId: exchange.id });
        saveExchanges([...get().exchanges.filter((other) => other !== unanswered), exchange]);

        const result = await sendQuestion(context, exchange, get().exchanges);
        const { recordQuestionsLeft } = getStore(createQuotaStore).getState();
        if (result.ok) {
          const { reply, emergency, actions, questionsLeft } = result.value;
          // The model begins with 112 when it sees a danger that recognition missed.
          const isUrgent = reply.startsWith(EMERGENCY_NUMBER);
          if (isUrgent) getStore(createSosStore).getState().setHighlighted(true);
          saveReply(exchange.id, {
            text: reply,
            isEmergency: emergency,
            actions: isUrgent ? [EMERGENCY_CALL_ACTION] : actions,
            isReported: false,
          });
          recordQuestionsLeft(questionsLeft);
        } else if (result.code === 'question_limit_reached') {
          recordQuestionsLeft(0);
          void getStore(createEntitlementStore).getState().refreshEntitlement();
        }
        const isRateLimited =
          !result.ok && (result.code === 'rate_limited' || result.code === 'questions_reserved');
        set({ pendingId: null, isRateLimited });
      },

      async reportReply({ id, lang, reply }) {
        if (!reply) return false;
        const result = await api.request(reportReplyEndpoint, { body: { reply: reply.text, lang } });
        if (result.ok) saveReply(id, { ...reply, isReported: true });
        return result.ok;
      },

      clearHistory: () => saveExchanges([]),
    };
  });
}
