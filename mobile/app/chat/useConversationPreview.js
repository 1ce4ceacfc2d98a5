import { useTranslation } from 'react-i18next';

import { useChatDraft } from '../../stores/chatDrafts';
import { useOutboxEntries } from '../../stores/outbox';
import { useUserId } from '../../stores/session';
import { formatDateRange } from '../../utils/dates';
import { formatRate } from '../../utils/money';
import { getSystemMessageText } from '../contracts/getSystemMessageText';

/**
 * Returns the second line of a conversation's row. Text that has not left the phone comes first.
 *
 * @param {import('../../services/api/schema').ConversationSummary} conversation
 * @returns {{text: string, isFailure?: boolean}}
 */
export function useConversationPreview({ peer, lastMessage, contract }) {
  const { t } = useTranslation();
  const isOwn = lastMessage.senderId === useUserId();
  const draft = useChatDraft(peer.id).trim();
  const entries = useOutboxEntries(peer.id);
  const failedEntry = entries.find((entry) => entry.errorCode);

  function describeLastMessage() {
    if (lastMessage.removed) return t('chat.removed');
    if (lastMessage.kind === 'system') {
      return getSystemMessageText({ code: lastMessage.systemCode, isOwn, actorName: peer.name });
    }
    if (lastMessage.kind === 'offer') {
      return t(contract.version > 1 ? 'chat.preview.counterOffer' : 'chat.preview.offer', {
        rate: formatRate(contract.rateMinor, contract.currency, contract.rateUnit),
        dates: formatDateRange(contract.startDate, contract.endDate),
      });
    }
    return isOwn ? t('chat.preview.own', { body: lastMessage.body }) : lastMessage.body;
  }

  if (failedEntry) return { text: t('chat.preview.failed', { body: failedEntry.body }), isFailure: true };
  if (draft) return { text: t('chat.preview.draft', { body: draft }) };
  if (entries.length > 0) return { text: t('chat.preview.queued', { body: entries.at(-1).body }) };
  return { text: describeLastMessage() };
}
