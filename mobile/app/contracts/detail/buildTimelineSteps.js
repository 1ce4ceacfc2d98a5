import i18n from '../../../locales';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { isOfferOpen } from '../terms';

const USUAL_STATES = ['proposed', 'accepted', 'funded', 'in_progress', 'submitted', 'completed'];

function listUpcomingStates(contract) {
  if (contract.state === 'disputed') return ['decision'];
  const index = USUAL_STATES.indexOf(isOfferOpen(contract) ? 'proposed' : contract.state);
  return index === -1 ? [] : USUAL_STATES.slice(index + 1);
}

function describeWait({ awaitedActor, viewerRole, otherParty, startDate, transactions }) {
  if (transactions.at(-1)?.state === 'pending') return i18n.t('contracts.timeline.waitingForPayment');
  if (awaitedActor === null) return formatDate(startDate);
  if (awaitedActor === viewerRole) return i18n.t('contracts.timeline.waitingForYou');
  const name = awaitedActor === 'staff' ? i18n.t('common.appName') : getFirstName(otherParty.name);
  return i18n.t('contracts.timeline.waitingFor', { name });
}

function getMarker(state, isCurrent) {
  if (state === 'disputed') return 'flagged';
  if (!USUAL_STATES.includes(state)) return 'stopped';
  return isCurrent && state !== 'completed' ? 'current' : 'done';
}

/**
 * Returns the past transitions, with the negotiation as one step, followed by the usual steps to come.
 *
 * @param {import('../../../services/api/schema').ContractDetail} contract
 * @returns {{state: string, label: string, detail: string, marker: string}[]}
 */
export function buildTimelineSteps(contract) {
  const { version, cancelReason } = contract;
  const getLabel = (state) => i18n.t(`contracts.timeline.${state}`, { version, context: cancelReason });

  const pastSteps = contract.timeline
    .filter((entry) => entry.version === version)
    .map((entry) => {
      const state = isOfferOpen(entry) ? 'proposed' : entry.state;
      return {
        state,
        label: getLabel(entry.state),
        detail: state === 'in_progress' ? formatDate(contract.startDate) : formatDateTime(entry.createdAt),
        marker: getMarker(state, entry.state === contract.state),
      };
    });
  const upcomingSteps = listUpcomingStates(contract).map((state, index) => ({
    state,
    label: getLabel(state),
    detail: index === 0 ? describeWait(contract) : '',
    marker: 'upcoming',
  }));
  return [...pastSteps, ...upcomingSteps];
}
