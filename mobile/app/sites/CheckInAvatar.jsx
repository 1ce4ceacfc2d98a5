import Avatar from '../../components/Avatar';

/** @param {{checkIn: import('../../services/api/schema').CheckInSummary, size?: number}} props */
export default function CheckInAvatar({ checkIn, size }) {
  return <Avatar user={{ id: checkIn.visitorId, name: checkIn.visitorName }} size={size} />;
}
