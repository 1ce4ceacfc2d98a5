/** On the admin app's Payments page, confirms that `amount` arrived for the only expected transfer. */
export async function recordBankTransfer(adminPage, amount) {
  await adminPage.getByRole('button', { name: 'Record transfer' }).click();
  await adminPage.getByLabel('Amount received').fill(amount);
  await adminPage.getByLabel('Bank’s transaction ID').fill('FP-1042');
  await adminPage.getByLabel('Sender’s name').fill('Halcyon Reach Ltd');
  await adminPage.getByLabel('Sender’s IBAN or account number').fill('DE89 3704 0044 0532 0130 00');
  await adminPage.getByRole('button', { name: 'Confirm payment' }).click();
}
