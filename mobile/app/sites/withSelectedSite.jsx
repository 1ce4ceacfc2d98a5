import SitePlaceholderScreen from './SitePlaceholderScreen';
import { useSelectedSite } from './useSelectedSite';

/**
 * Passes the selected site to `SiteScreen` as `site`.
 *
 * @param {React.ComponentType} SiteScreen
 * @param {object} placeholderProps Props of `SitePlaceholderScreen`, which renders until there is a site.
 */
export function withSelectedSite(SiteScreen, placeholderProps) {
  return function SelectedSiteScreen(screenProps) {
    const { query, site } = useSelectedSite();
    if (!site) return <SitePlaceholderScreen query={query} {...placeholderProps} />;
    return <SiteScreen key={site.id} site={site} {...screenProps} />;
  };
}
