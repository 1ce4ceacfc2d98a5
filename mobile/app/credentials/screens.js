import UploadCredentialScreen from './UploadCredentialScreen';

export default { UploadCredential: UploadCredentialScreen };
