import { invalidateContract } from './queries';

function handleUpdate(queryClient, { id }) {
  invalidateContract(queryClient, id);
}

export default { 'offer:update': handleUpdate, 'contract:update': handleUpdate };
