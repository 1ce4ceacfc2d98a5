import { useCatalog } from '../services/catalog';
import CredentialStatePill from './CredentialStatePill';
import DetailList from './DetailList';

export default function CredentialList({ credentials }) {
  const { getLicenseLabel } = useCatalog();
  if (credentials.length === 0) return <p className="text-secondary">None uploaded</p>;

  const rows = credentials.map((credential) => [
    getLicenseLabel(credential.type),
    <CredentialStatePill key={credential.id} credential={credential} />,
  ]);
  return <DetailList rows={rows} />;
}
