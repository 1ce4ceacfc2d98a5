import CheckInScreen from './CheckInScreen';
import OnSiteScreen from './OnSiteScreen';
import RollCallScreen from './RollCallScreen';
import SiteEditorScreen from './SiteEditorScreen';
import SiteOperatorsScreen from './SiteOperatorsScreen';
import VisitorLogScreen from './VisitorLogScreen';
import VisitorsScreen from './VisitorsScreen';
import { withSelectedSite } from './withSelectedSite';

export default {
  Visitors: withSelectedSite(VisitorsScreen, { titleKey: 'sites.visitors.title', leading: 'menu' }),
  CheckIn: withSelectedSite(CheckInScreen, { titleKey: 'sites.checkIn.title' }),
  OnSite: withSelectedSite(OnSiteScreen, { titleKey: 'sites.onSite.title' }),
  RollCall: withSelectedSite(RollCallScreen, { titleKey: 'sites.rollCall.title' }),
  VisitorLog: withSelectedSite(VisitorLogScreen, { titleKey: 'sites.log.title' }),
  SiteOperators: withSelectedSite(SiteOperatorsScreen, { titleKey: 'sites.operators.title' }),
  EditSite: withSelectedSite(SiteEditorScreen, { titleKey: 'sites.editor.editTitle' }),
  NewSite: SiteEditorScreen,
};
