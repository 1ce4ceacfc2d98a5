from cryptography.fernet import Fernet
from pydantic import SecretStr

from fairlead.providers.bank_details import BankDetails


class BankDetailsCipher:
    def __init__(self, key: SecretStr) -> None:
        self._fernet = Fernet(key.get_secret_value())

    def encrypt_details(self, details: BankDetails) -> bytes:
        return self._fernet.encrypt(details.model_dump_json().encode())

    def decrypt_details(self, ciphertext: bytes) -> BankDetails:
        return BankDetails.model_validate_json(self._fernet.decrypt(ciphertext))
