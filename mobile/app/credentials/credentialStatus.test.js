import { listCredentialsNeedingUpload } from './credentialStatus';

const approved = { type: 'eng1', state: 'approved', expiresSoon: false };
const expiring = { ...approved, expiresSoon: true };
const expired = { ...approved, state: 'expired' };
const pending = { ...approved, state: 'pending' };
const rejected = { ...approved, state: 'rejected' };

describe('listCredentialsNeedingUpload', () => {
  it.each([expiring, expired, rejected])('includes %j', (credential) => {
    expect(listCredentialsNeedingUpload([credential, { ...approved, type: 'stcw' }])).toEqual([credential]);
  });

  it('omits an expiring credential whose renewal is pending', () => {
    expect(listCredentialsNeedingUpload([pending, expiring])).toEqual([]);
  });

  it('includes a rejected renewal of an approved credential', () => {
    expect(listCredentialsNeedingUpload([rejected, approved])).toEqual([rejected]);
  });
});
