import IconTile from '../../components/IconTile';
import { useCatalog } from '../catalog/queries';

const GROUP_ICONS = {
  id: 'id-card-outline',
  safety: 'help-buoy-outline',
  medical: 'medkit-outline',
  security: 'lock-closed-outline',
  small_craft: 'boat-outline',
  radio: 'radio-outline',
  engineering: 'construct-outline',
  galley: 'restaurant-outline',
  diving: 'water-outline',
  visa: 'globe-outline',
};

/** @param {{code: string}} props A catalog license code. Other props go to `IconTile`. */
export default function LicenseTile({ code, ...tileProps }) {
  const { getLicense } = useCatalog();
  return <IconTile icon={GROUP_ICONS[getLicense(code)?.group] ?? 'compass-outline'} {...tileProps} />;
}
