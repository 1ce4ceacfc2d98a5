import { TAB_ICONS } from './routes';

const MENU_SECTIONS = [
  ['Feed', 'Jobs', 'Crew', 'Messages'].map((routeName) => ({ routeName, icon: TAB_ICONS[routeName] })),
  [
    { routeName: 'MyApplications', icon: 'paper-plane', mode: 'crew' },
    { routeName: 'MyJobs', icon: 'clipboard', mode: 'employer' },
    { routeName: 'Contracts', icon: 'document-text' },
    { routeName: 'Saved', icon: 'bookmark', mode: 'crew' },
    { routeName: 'Shortlist', icon: 'bookmark', mode: 'employer' },
  ],
  [
    { routeName: 'Wallet', icon: 'wallet' },
    { routeName: 'Rewards', icon: 'trophy' },
    { routeName: 'Network', icon: 'share-social' },
    { routeName: 'Communities', icon: 'earth' },
  ],
  [
    { routeName: 'Visitors', icon: 'id-card' },
    { routeName: 'CheckIn', icon: 'log-in' },
  ],
  [{ routeName: 'Settings', icon: 'settings' }],
];

/** Returns the side menu's links for `mode`, grouped into sections. */
export function getMenuSections(mode) {
  return MENU_SECTIONS.map((links) => links.filter((link) => (link.mode ?? mode) === mode));
}
