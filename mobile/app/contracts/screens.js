import OfferComposerScreen from './composer/OfferComposerScreen';
import ContractsScreen from './ContractsScreen';
import ContractDetailScreen from './detail/ContractDetailScreen';

export default {
  Contracts: ContractsScreen,
  ContractDetail: ContractDetailScreen,
  OfferComposer: OfferComposerScreen,
};
