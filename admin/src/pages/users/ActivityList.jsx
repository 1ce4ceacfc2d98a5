import DetailList from '../../components/DetailList';

export default function ActivityList({ detail }) {
  return (
    <DetailList
      rows={[
        ['Jobs posted', detail.jobCount],
        ['Contracts completed', detail.completedContractCount],
        ['Funded contracts', detail.fundedContractCount],
        ['Times reported', detail.reportCount],
      ]}
    />
  );
}
