import VerifiedCvScreen from './VerifiedCvScreen';

export default { VerifiedCv: VerifiedCvScreen };
