import DeviceNotifications from './DeviceNotifications';
import SubjectReadMarker from './SubjectReadMarker';

export default [DeviceNotifications, SubjectReadMarker];
