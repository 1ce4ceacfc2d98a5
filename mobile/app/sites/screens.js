import SkeletonForm from '../../components/SkeletonForm';
import CheckInScreen from './CheckInScreen';
import CheckInSkeleton from './CheckInSkeleton';
import OnSiteScreen from './OnSiteScreen';
import RollCallScreen from './RollCallScreen';
import SiteEditorScreen from './SiteEditorScreen';
import SiteOperatorsScreen from './SiteOperatorsScreen';
import VisitorLogScreen from './VisitorLogScreen';
import VisitorsScreen from './VisitorsScreen';
import VisitorsSkeleton from './VisitorsSkeleton';
import { withSelectedSite } from './withSelectedSite';

export default {
  Visitors: withSelectedSite(VisitorsScreen, {
    titleKey: 'sites.visitors.title',
    leading: 'menu',
    background: 'background',
    headerContentHeight: 44,
    skeletonComponent: VisitorsSkeleton,
  }),
  CheckIn: withSelectedSite(CheckInScreen, {
    titleKey: 'sites.checkIn.title',
    skeletonComponent: CheckInSkeleton,
  }),
  OnSite: withSelectedSite(OnSiteScreen, { titleKey: 'sites.onSite.title' }),
  RollCall: withSelectedSite(RollCallScreen, {
    titleKey: 'sites.rollCall.title',
    tone: 'navy',
    headerContentHeight: 104,
  }),
  VisitorLog: withSelectedSite(VisitorLogScreen, { titleKey: 'sites.log.title', headerContentHeight: 36 }),
  SiteOperators: withSelectedSite(SiteOperatorsScreen, { titleKey: 'sites.operators.title' }),
  EditSite: withSelectedSite(SiteEditorScreen, {
    titleKey: 'sites.editor.editTitle',
    leading: 'close',
    skeletonComponent: SkeletonForm,
  }),
  NewSite: SiteEditorScreen,
};
