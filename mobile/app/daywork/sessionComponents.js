import InvitationBanner from './InvitationBanner';

export default [InvitationBanner];
