import { create } from 'zustand';

/** Holds the notification of the urgent job that the banner shows. */
export const useInvitationStore = create(() => ({ invitation: null }));

/** A second job does not replace the displayed one, which the user may be about to answer. */
export function showInvitation(notification) {
  useInvitationStore.setState(({ invitation }) => ({ invitation: invitation ?? notification }));
}

export function hideInvitation() {
  useInvitationStore.setState({ invitation: null });
}
