import i18n from '../../locales';
import { getFirstName } from '../../utils/names';

/**
 * Returns the text of a system message in the chat.
 *
 * @param {{code: string, isOwn: boolean, actorName?: string}} message `isOwn` means that the viewer caused it.
 */
export function getSystemMessageText({ code, isOwn, actorName }) {
  const name = isOwn ? i18n.t('contracts.you') : getFirstName(actorName ?? '');
  return i18n.t([`contracts.system.${code}`, 'contracts.system.updated'], { name });
}
