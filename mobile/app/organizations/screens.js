import EditOrganizationScreen from './EditOrganizationScreen';
import OrganizationScreen from './OrganizationScreen';
import OrganizationsScreen from './OrganizationsScreen';

export default {
  EditOrganization: EditOrganizationScreen,
  Organization: OrganizationScreen,
  Organizations: OrganizationsScreen,
};
